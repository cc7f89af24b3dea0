import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormVersion } from '../../../domain/entities/FormVersion';
import type { DeliveryAttempt, DeliveryState, SentCopy } from '../../../domain/entities/SentCopy';
import { stampOf, stampText } from '../../../domain/services/calendar';
import { revisedNumber } from '../../../domain/services/numbering';
import { getCopyState } from '../../../domain/services/revisions';
import { joinParts, shorten } from '../../../domain/services/text';

export interface HistoryEntry {
  id: string;
  kind: DeliveryState | 'version';
  title: string;
  description: string;
}

const maxNameListLength = 120;

const versionTitles: Record<FormVersion['reason'], string> = {
  edited: 'Before an edit',
  signatureReplaced: 'Before a signature was replaced',
  signatureRemoved: 'Before a signature was removed',
  versionRestored: 'Before a version was restored',
  merged: 'Set aside by a restore',
};

/** Uses U+2212 in the offset, because a line can break after a hyphen. */
const formatTime = (stamp: string): string => stampText(stamp).replace('-', '\u2212');

function describeAttempt({ time, channel, recipients }: DeliveryAttempt): string {
  const mailRoute =
    recipients.length > 0 ? `To ${recipients.join(', ')}` : 'Recipients not recorded';
  return `${formatTime(time)}\n${channel === 'share' ? 'Shared' : mailRoute}`;
}

export function describeCopy({ number }: FieldForm, copy: SentCopy): HistoryEntry {
  const kind = getCopyState(copy);
  const descriptions = copy.attempts
    .filter(({ state }) => state === kind || state === 'pending')
    .map(attempt =>
      attempt.state === kind
        ? describeAttempt(attempt)
        : `${describeAttempt(attempt)} (not confirmed)`,
    );
  return {
    id: copy.id,
    kind,
    title: revisedNumber({ number, revision: copy.revision }),
    description: descriptions.reverse().join('\n'),
  };
}

export function describeVersion({ id, reason, updatedAt, signerNames }: FormVersion): HistoryEntry {
  const names = shorten(signerNames.join(', '), maxNameListLength);
  return {
    id,
    kind: 'version',
    title: versionTitles[reason],
    description: joinParts([formatTime(stampOf(updatedAt)), names && `Signed by ${names}`], '\n'),
  };
}

/** Newest first, by stored order, since a phone's clock may be wrong. */
export const listHistoryEntries = (form: FieldForm): HistoryEntry[] =>
  [
    ...form.versions.map(describeVersion),
    ...form.sentCopies.map(copy => describeCopy(form, copy)),
  ].reverse();
