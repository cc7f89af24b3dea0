import type Big from 'big.js';
import type { z } from 'zod';
import type { Company } from './entities/Company';
import type { CrewMember, SignatureSlot } from './entities/Signature';
import type { Fact, PdfBlock } from './PdfBlock';
import type { SuggestionSource } from './Suggestion';

/** A red field. `path` is dotted, such as `items.0.qty`. */
export interface FieldProblem {
  path: string;
  message: string;
}

export interface PrintContext {
  currency: string;
  /** The form's date. */
  date: string;
}

/** A list of people who each sign. Changing the list is not an edit. */
export interface CrewRules<Data> {
  role: string;
  /** The heading over their signatures, such as "Attendees". */
  title: string;
  read(data: Data): CrewMember[];
  write(data: Data, crew: CrewMember[]): Data;
}

/** A new form that can be made from this one, offered under More. */
export interface FollowOn<Data> {
  label: string;
  data: Data;
}

/** The money on a priced form, for the project register. */
export interface FormAmounts {
  subtotal: Big;
  discount: Big;
  taxes: { amount: Big }[];
  total: Big;
}

/** Everything that is particular to one form type, apart from its editor section. */
export interface FormDefinition<Data = unknown> {
  /** Stored in each record, so it never changes. */
  type: string;
  name: string;
  /** One line on its use, for New Form. */
  purpose: string;
  defaultPrefix: string;
  /** Who is ticked under "Copy to" the first time on a project. */
  firstCopyTo: 'everyone' | 'nobody';
  schema: z.ZodType<Data>;
  /** Either one signer or a crew. */
  signedBy: SignatureSlot | CrewRules<Data>;
  /** What its forms offer to a `SuggestionField` in other forms. */
  suggestions?: SuggestionSource<Data>[];

  blank(company: Company): Data;
  /** Whether E-mail waits for at least one signature. */
  needsSignature(data: Data, company: Company): boolean;
  listTitle(data: Data): string;
  /** For the e-mail's body. The signature pad shows them too. Blank ones are left out. */
  keyDetails(data: Data, context: PrintContext): Fact[];
  /** What stands between the project block and the signatures. */
  blocks(data: Data, context: PrintContext): PdfBlock[];
  /** What Duplicate keeps. It must refer to no file. */
  duplicate(data: Data): Data;

  /** The PDF's title, where it is not `name`. */
  documentName?(data: Data): string;
  /** The images that go when the form does. */
  files?(data: Data): string[];
  /** Rules across fields. Each number field's own range is checked as it is typed. */
  problems?(data: Data): FieldProblem[];
  /** The data with whatever a signature does not vouch for blanked out. */
  vouched?(data: Data): Data;
  /** Something to mention once before sending, which does not block it. */
  sendNotice?(data: Data): string | undefined;
  /** Present while the form waits for an answer, with the day it is needed by. */
  awaiting?(data: Data): { by: string | null } | undefined;
  computeAmounts?(data: Data): FormAmounts;
  followOn?(data: Data, sourceNumber: string): FollowOn<Data> | undefined;
}
