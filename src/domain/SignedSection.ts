import type { PrintContext } from './FormDefinition';
import type { Message } from './locale';
import type { Fact, PdfBlock } from './PdfBlock';

/** A part of a form that its crew signs apart from the main part, such as an addendum. */
export interface SignedSection {
  id: string;
  /** "Addendum 1". */
  title: Message;
  /** A change to it clears this section's signatures, and no others. */
  content: unknown;
  /** Shown on the pad, and over signatures that run on to another page. */
  listKeyDetails(context: PrintContext): Fact[];
  /** What stands above this section's signatures. */
  buildBlocks(context: PrintContext): PdfBlock[];
}

/** For a crew form that keeps its sections in a field of the kind `addition`. */
export interface SectionRules<Data> {
  /** Names the main part once the form has a section: "Original assessment". */
  mainTitle: Message;
  listSections(data: Data): SignedSection[];
  omitSections(data: Data): Data;
}
