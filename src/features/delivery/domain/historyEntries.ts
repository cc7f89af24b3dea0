import type { FieldForm, OtherVersion, SentCopy } from '../../../domain/entities/FieldForm';
import { stampOf, stampText } from '../../../domain/services/calendar';
import { revisedNumber } from '../../../domain/services/numbering';

export interface HistoryEntry {
  id: string;
  title: string;
  /** Milliseconds since the epoch. Stored times have differing UTC offsets and do not sort. */
  timestamp: number;
  description: string;
}

/** Uses U+2212 in the offset, because a line can break after a hyphen. */
const formatTime = (stamp: string): string => stampText(stamp).replace('-', '\u2212');

export const describeSentCopy = (
  { number }: FieldForm,
  { id, revision, sentAt, sentTo }: SentCopy,
): HistoryEntry => ({
  id,
  title: revisedNumber({ number, revision }),
  timestamp: Date.parse(sentAt),
  description: `${formatTime(sentAt)}\n${sentTo.length > 0 ? `To ${sentTo.join(', ')}` : 'Recipients not recorded'}`,
});

export const describeOtherVersion = ({ id, updatedAt }: OtherVersion): HistoryEntry => ({
  id,
  title: 'Earlier version',
  timestamp: Date.parse(updatedAt),
  description: `Edited ${formatTime(stampOf(updatedAt))}`,
});

export interface FormHistory {
  number: string;
  sentCopies: HistoryEntry[];
  otherVersions: HistoryEntry[];
}

const sortNewestFirst = (entries: HistoryEntry[]): HistoryEntry[] =>
  entries.sort((a, b) => a.timestamp - b.timestamp).reverse();

export const buildFormHistory = (form: FieldForm): FormHistory => ({
  number: form.number,
  sentCopies: sortNewestFirst(form.sentCopies.map(copy => describeSentCopy(form, copy))),
  otherVersions: sortNewestFirst(form.otherVersions.map(describeOtherVersion)),
});
