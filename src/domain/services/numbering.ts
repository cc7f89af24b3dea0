import { shorten } from './text';

export const formNumber = (prefix: string, sequence: number): string =>
  prefix + String(sequence).padStart(4, '0');

interface Numbered {
  number: string;
  revision: number;
}

/** "WO-0007", or "WO-0007 Rev 1" once it was edited after sending. The same in every language. */
export const revisedNumber = ({ number, revision }: Numbered): string =>
  // eslint-disable-next-line lingui/no-unlocalized-strings -- Part of an identifier and a file name.
  revision > 0 ? `${number} Rev ${revision}` : number;

/** A name that any file system, URI and mail client takes as it is. */
export function safeFileName(stem: string, extension: string): string {
  const safe = shorten(stem, 60)
    .replace(/[\\/:*?"<>|%#;\p{Cf}]/gu, '-')
    .replace(/^[-. ]+|[. ]+$/g, '');
  // eslint-disable-next-line lingui/no-unlocalized-strings -- Only for a `stem` with no safe character.
  return `${safe || 'Untitled'}.${extension}`;
}

export const pdfFileName = (form: Numbered): string => safeFileName(revisedNumber(form), 'pdf');
