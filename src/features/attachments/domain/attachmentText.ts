import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { limits } from '../../../domain/limits';
import { formatDecimal, type Locale } from '../../../domain/locale';
import type { PdfBlock } from '../../../domain/PdfBlock';

/** A picked file that was not attached. */
export interface RejectedFile {
  name: string;
  reason: 'empty' | 'tooLarge' | 'unreadable' | 'noSpace' | 'duplicate' | 'limitReached';
}

/** "48 kB" or "2.4 MB", in powers of 1,000 as phones count them. */
export function formatAttachmentSize(bytes: number, locale: Locale): string {
  const kilobytes = Math.ceil(bytes / 1000);
  const megabytes = formatDecimal(new Big(bytes).div(1_000_000).round(1), locale);
  return locale.t(kilobytes < 1000 ? msg`${kilobytes} kB` : msg`${megabytes} MB`);
}

export function describeRejection({ name, reason }: RejectedFile, locale: Locale): string {
  const { t } = locale;
  switch (reason) {
    case 'empty':
      return t(msg`${name} is empty.`);
    case 'tooLarge':
      return t(
        msg`${name} is over the limit of ${{ maxSize: formatAttachmentSize(limits.attachmentBytes, locale) }} for one file.`,
      );
    case 'unreadable':
      return t(
        msg`${name} could not be read or copied. If it is stored online, download it to this device first.`,
      );
    case 'noSpace':
      return t(msg`This device has too little free space for ${name}.`);
    case 'duplicate':
      return t(msg`${name} is already attached.`);
    case 'limitReached':
      return t(msg`${name} would pass the limit of ${{ maxFileCount: limits.attachments }} files.`);
  }
}

export const buildAttachmentBlock = (
  title: string,
  files: AttachedFile[],
  locale: Locale,
): PdfBlock => ({
  kind: 'table',
  title,
  columns: [
    { heading: locale.t(msg`File`), weight: 85 },
    {
      heading: locale.t(msg({ message: 'Size', context: 'of a file' })),
      weight: 15,
      align: 'right',
    },
  ],
  rows: files.map(({ name, bytes }) => [name, formatAttachmentSize(bytes, locale)]),
});
