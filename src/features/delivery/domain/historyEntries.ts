import { msg } from '@lingui/core/macro';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { FormVersion } from '../../../domain/entities/FormVersion';
import type { DeliveryAttempt, DeliveryState, SentCopy } from '../../../domain/entities/SentCopy';
import { formatTimestampWithOffset, type Locale, type Message } from '../../../domain/locale';
import { stampOf } from '../../../domain/services/calendar';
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

const versionTitles: Record<FormVersion['reason'], Message> = {
  edited: msg`Before an edit`,
  signatureReplaced: msg`Before a signature was replaced`,
  signatureRemoved: msg`Before a signature was removed`,
  versionRestored: msg`Before a version was restored`,
  merged: msg`Set aside by a restore`,
};

/** Uses U+2212 in the offset, because a line can break after a hyphen. */
const formatTime = (stamp: string, locale: Locale): string =>
  formatTimestampWithOffset(stamp, locale).replace('-', '\u2212');

function describeAttempt({ time, channel, recipients }: DeliveryAttempt, locale: Locale): string {
  const { t } = locale;
  const mailRoute =
    recipients.length > 0
      ? t(msg`To ${{ recipients: recipients.join(', ') }}`)
      : t(msg`Recipients not recorded`);
  const routes = {
    email: mailRoute,
    share: t(msg`Shared`),
    export: t(msg`In a records export`),
    attachment: t(msg`Attached to an invoice`),
  };
  return `${formatTime(time, locale)}\n${routes[channel]}`;
}

export function describeCopy({ number }: FieldForm, copy: SentCopy, locale: Locale): HistoryEntry {
  const kind = getCopyState(copy);
  const descriptions = copy.attempts
    .filter(({ state }) => state === kind || state === 'pending')
    .map(attempt =>
      attempt.state === kind
        ? describeAttempt(attempt, locale)
        : locale.t(msg`${{ description: describeAttempt(attempt, locale) }} (not confirmed)`),
    );
  return {
    id: copy.id,
    kind,
    title: revisedNumber({ number, revision: copy.revision }),
    description: descriptions.reverse().join('\n'),
  };
}

export function describeVersion(
  { id, reason, updatedAt, signerNames }: FormVersion,
  locale: Locale,
): HistoryEntry {
  const { t } = locale;
  const names = shorten(signerNames.join(', '), maxNameListLength);
  return {
    id,
    kind: 'version',
    title: t(versionTitles[reason]),
    description: joinParts(
      [formatTime(stampOf(updatedAt), locale), names && t(msg`Signed by ${names}`)],
      '\n',
    ),
  };
}

/** Newest first, by stored order, since a phone's clock may be wrong. */
export const listHistoryEntries = (form: FieldForm, locale: Locale): HistoryEntry[] =>
  [
    ...form.versions.map(version => describeVersion(version, locale)),
    ...form.sentCopies.map(copy => describeCopy(form, copy, locale)),
  ].reverse();
