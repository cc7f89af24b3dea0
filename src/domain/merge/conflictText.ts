import { msg } from '@lingui/core/macro';
import type { FieldForm } from '../entities/FieldForm';
import type { FormConflict } from '../entities/FormConflict';
import type { Locale, Message } from '../locale';
import { revisedNumber } from '../services/numbering';
import { getCopyState } from '../services/revisions';
import { getTrackingPath } from './formTree';

const partNames: Record<string, Message> = {
  [getTrackingPath('projectId')]: msg`the project`,
  [getTrackingPath('to')]: msg`who it is to`,
  [getTrackingPath('language')]: msg`the PDF’s language`,
  [getTrackingPath('numbering')]: msg`the number`,
};

/** Names what the two phones changed differently. */
export function describeConflicts(conflicts: FormConflict[], { t }: Locale): string {
  const names = conflicts.flatMap(({ isDocumentConflict, trackingValues }) => [
    ...(isDocumentConflict ? [t(msg`the content or signatures`)] : []),
    ...Object.keys(trackingValues).map(path => t(partNames[path] ?? msg`the follow-up details`)),
  ]);
  return t(msg`What differs: ${{ parts: [...new Set(names)].join(', ') }}.`);
}

/** Returns `''` unless two phones sent different content under one revision. */
export function describeRevisionClash({ number, sentCopies }: FieldForm, { t }: Locale): string {
  const copies = sentCopies.filter(copy => getCopyState(copy) !== 'withdrawn');
  const clashingNumbers = copies
    .filter(copy =>
      copies.some(
        other => other.revision === copy.revision && other.revisionDigest !== copy.revisionDigest,
      ),
    )
    .map(({ revision }) => revisedNumber({ number, revision }));
  if (clashingNumbers.length === 0) {
    return '';
  }
  const numbers = [...new Set(clashingNumbers)].join(', ');
  return t(
    msg`Different PDFs went out as ${numbers}. All are in History, and the next takes a higher revision.`,
  );
}
