import type { AttachedFile } from '../../../domain/entities/AttachedFile';
import { splitFileName } from '../../../domain/services/attachments';
import { oneLine, shorten } from '../../../domain/services/text';

const maxStemLength = 150;
const genericMimeType = 'application/octet-stream';
const bidiControlPattern = /[\u202a-\u202e\u2066-\u2069]/g;

/** For a provider that reports only one of the two. iOS opens by extension, Android by MIME type. */
const commonFileTypes = [
  { extension: '.pdf', mimeType: 'application/pdf' },
  { extension: '.jpg', mimeType: 'image/jpeg' },
  { extension: '.jpeg', mimeType: 'image/jpeg' },
  { extension: '.png', mimeType: 'image/png' },
];

/** Turns what a provider reports into the name and type to store. A blank name gets `defaultStem`. */
export function normalizeFileMetadata(
  reported: { name: string; mimeType: string | null },
  defaultStem: string,
): Pick<AttachedFile, 'name' | 'mimeType'> {
  // iOS reports accents decomposed, and a bidirectional override can disguise the extension.
  const name = oneLine(reported.name.normalize('NFC').replace(bidiControlPattern, ''));
  const { stem, extension } = splitFileName(name);
  const commonType = commonFileTypes.find(type =>
    extension ? type.extension === extension.toLowerCase() : type.mimeType === reported.mimeType,
  );
  return {
    name:
      (shorten(stem, maxStemLength) || defaultStem) + (extension || commonType?.extension || ''),
    mimeType: commonType?.mimeType || reported.mimeType || genericMimeType,
  };
}
