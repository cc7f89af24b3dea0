import type Big from 'big.js';
import type { z } from 'zod';
import type { AttachedFile } from './entities/AttachedFile';
import type { BillingSummary } from './entities/BillingSummary';
import type { Company } from './entities/Company';
import type { FieldForm } from './entities/FieldForm';
import type { FormRow, ListTitle } from './entities/FormRow';
import type { JobProject } from './entities/JobProject';
import type { SentCopy } from './entities/SentCopy';
import type { CrewMember, SignatureSlot } from './entities/Signature';
import type { Locale, Message } from './locale';
import type { Fact, PdfBlock } from './PdfBlock';
import type { ProjectForms } from './ProjectForms';
import type { TextResolver } from './services/builtInText';
import type { SectionRules } from './SignedSection';
import type { SuggestionSource } from './Suggestion';
import type { Vocabulary } from './Vocabulary';

/** A message about one field. `path` is dotted, such as `items.0.qty`. */
export interface FieldProblem {
  path: string;
  message: Message;
}

export interface PrintContext {
  /** That of the PDF, or of the signer who is reading. */
  locale: Locale;
  /** Gives built-in text in that language, in the wording that was signed. */
  resolveText: TextResolver;
  currency: string;
  /** The form's date. */
  date: string;
}

/** How a field of `data` relates to signatures and revisions. */
export type FieldKind =
  /** What a signer agrees to. */
  | 'content'
  /** Printed, and changes with no effect on signatures. The next PDF is a new revision. */
  | 'addition'
  /** Changes with no effect on signatures, status or revision. The next PDF says "As of". */
  | 'printedTracking'
  /** Likewise, and is not printed. */
  | 'tracking'
  /** Computed from content and not printed, such as a thumbnail. */
  | 'derived';

/** A list of people who each sign. A change to the list is an addition. */
export interface CrewRules<Data> extends Pick<SignatureSlot, 'role' | 'roleName'> {
  /** The heading over their signatures, such as "Attendees". */
  title: Message;
  read(data: Data): CrewMember[];
  write(data: Data, crew: CrewMember[]): Data;
}

/** A variant of Duplicate, offered under More. */
export interface FollowOn<Data> {
  label: Message;
  data: Data;
}

/** The money on a priced form, for the project register. */
export interface FormAmounts {
  subtotal: Big;
  discount: Big;
  taxes: { amount: Big }[];
  total: Big;
}

/** A run of numbers with its own prefix and counter. */
export interface SeriesDefinition<Data = unknown> {
  /** Stored as a key of the company's `prefixes` and of the counters. Letters only. */
  key: string;
  name: Message;
  defaultPrefix: string;
  includesForm(data: Data): boolean;
}

/** Everything that is particular to one form type, apart from its editor section. */
export interface FormDefinition<Data = unknown> {
  /** Stored in each record, so it never changes. */
  type: string;
  name: Message;
  /** One line on its use, for New Form. */
  purpose: Message;
  /** "Use for every RFI on this project", on the sheet of recipients. A confidential type has none. */
  standingRecipientsLabel?: Message;
  /**
   * Its forms hold personal details. They have no standing recipients, no list or register names a
   * person on them, and a project's backup or an export leaves them out unless the user ticks them.
   */
  isConfidential?: boolean;
  /** Its forms belong in the safety records. */
  isSafetyForm?: boolean;
  /** Replaces `limits.photos`. */
  maxPhotoCount?: number;
  defaultPrefix: string;

  schema: z.ZodType<Data>;
  /** Either one signer or a crew. */
  signedBy: SignatureSlot | CrewRules<Data>;
  /** Parts that the crew signs separately. */
  sections?: SectionRules<Data>;
  /** Every vocabulary whose built-in text its data can hold. */
  vocabularies?: Vocabulary[];
  /** What its forms offer to a `SuggestionField` in other forms. */
  suggestions?: SuggestionSource<Data>[];

  /** The top-level fields of `data` that are not content. */
  fieldKinds?: Record<string, FieldKind>;
  /** For a type whose documents go by several names, such as Invoice and Quote. */
  kinds?: {
    names: Record<string, Message>;
    getKind(data: Data): string;
    applyKind(data: Data, kind: string, company: Company): Data;
  };
  /** The series that some of its forms take instead of the type's own. */
  listExtraSeries?(company: Company): SeriesDefinition<Data>[];
  blank(company: Company, project?: JobProject): Data;
  /** Adds to the data of a new or duplicated form from the project's other forms. */
  prefillData?(data: Data, projectForms: ProjectForms): Promise<Data>;
  /** The fields that `blank` or `prefillData` takes from the project. Unedited, they follow a moved draft. */
  projectFields?: string[];
  /** Updates what a draft prints of the project's other forms, before it is printed or signed. */
  refreshData?(data: Data, projectForms: ProjectForms): Data;
  /** Changes `data` when the user attaches `file` to the form, and when they remove it. */
  attachmentRules?: {
    add(data: Data, file: AttachedFile): Data;
    remove(data: Data, file: AttachedFile): Data;
  };
  /** Files in `data` that go out after the form's own attachments. List them in `files` too. */
  listAttachments?(data: Data): AttachedFile[];
  /** Whether E-mail waits for at least one signature. */
  needsSignature(data: Data, company: Company): boolean;
  /** Stored in the index, so it holds no translated or formatted text. */
  listTitle(data: Data): ListTitle;
  /** Formats the `data` of a title part that is not text, such as a fitting. */
  formatTitleData?(data: unknown, locale: Locale): string;
  /** The names of enum values to find the form by. Typed and built-in text is found without this. */
  listSearchLabels?(data: Data): Message[];
  /** For the e-mail's body. The signature pad shows them too. Blank ones are left out. */
  keyDetails(data: Data, context: PrintContext): Fact[];
  /** What stands between the project block and the signatures. */
  blocks(data: Data, context: PrintContext): PdfBlock[];
  /** What Duplicate keeps. It must refer to no file. */
  duplicate(data: Data, company: Company): Data;
  /** `data` without the additions that lie inside its content fields, such as a row's price. */
  omitAdditions?(data: Data): Data;
  /** `data` without what its PDF hides. A change to that affects no status, revision or copy. */
  omitUnprinted?(data: Data): Data;
  /** `data` as the signature pad and Read show it. */
  getSignerData?(data: Data): Data;
  /** What signing means. It stands over the signature, on the pad and on the PDF. */
  getSignatureStatement?(data: Data, context: PrintContext): string;
  /** How an unsigned form prints its signature box. The default is `labelled` "Not signed". */
  getUnsignedBox?(data: Data, company: Company): 'labelled' | 'empty' | 'omitted';
  /** A statement that leads the PDF, in a box, and the e-mail's body. Blank is left out. */
  getNotice?(data: Data, context: PrintContext): string;
  /** The images that go when the form does. */
  files?(data: Data): string[];
  /** Rules across fields. Each number field's own range is checked as it is typed. */
  problems?(data: Data): FieldProblem[];
  /** What looks unfinished. It is listed before signing and sending, and blocks neither. */
  listReviewItems?(data: Data): FieldProblem[];
  /** For a type that asks for an answer. */
  getFollowUp?(data: Data): NonNullable<FormRow['followUp']>;
  /** `undefined` if the form's prices are hidden. */
  computeAmounts?(data: Data): FormAmounts | undefined;
  summarizeBilling?(form: FieldForm<Data>): BillingSummary | undefined;
  /** `data` once `source`, a form that it bills, has taken a new number. */
  renumberSource?(data: Data, source: FieldForm<Data>): Data;
  summarizeCopy?(form: FieldForm<Data>): SentCopy['summary'];
  followOn?(data: Data): FollowOn<Data> | undefined;
}
