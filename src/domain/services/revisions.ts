import type { FieldForm } from '../entities/FieldForm';
import type { DeliveryState, SentCopy } from '../entities/SentCopy';
import type { OpenedForm } from '../OpenedForm';
import { getRevisionDigest, getTrackingDigest } from './formParts';
import { freezeDetails, getPrintedDetails } from './printedDetails';

export const getCopyState = ({ attempts }: SentCopy): DeliveryState =>
  (['confirmed', 'pending', 'enclosed'] as const).find(state =>
    attempts.some(attempt => attempt.state === state),
  ) ?? 'withdrawn';

/** In the order stored, which is oldest first. */
export const listCopies = (form: FieldForm, ...states: DeliveryState[]): SentCopy[] =>
  form.sentCopies.filter(copy => states.includes(getCopyState(copy)));

/** The highest revision that went out, if all its copies print the form as it is. Else the next. */
export function computeRevision(opened: OpenedForm): number {
  const copies = listCopies(opened.form, 'confirmed', 'pending', 'enclosed');
  const issued = [...copies, ...opened.form.retiredRevisions];
  const nextRevision = Math.max(-1, ...issued.map(copy => copy.revision)) + 1;
  if (copies.length === 0) {
    return nextRevision;
  }
  const latestRevision = Math.max(...copies.map(copy => copy.revision));
  const digest = getRevisionDigest(opened);
  const isUnchanged = issued
    .filter(copy => copy.revision === latestRevision)
    .every(copy => copy.revisionDigest === digest);
  return isUnchanged ? latestRevision : nextRevision;
}

/** What sending the form now would hand over. */
export interface CopyPlan extends Pick<SentCopy, 'revision' | 'revisionDigest' | 'trackingDigest'> {
  /** A stored copy that prints the same, and goes out again in place of a new one. */
  storedCopy: SentCopy | undefined;
  /** True if this revision already went out with other tracking, so a new copy is dated. */
  needsAsOfDate: boolean;
}

export function planCopy(opened: OpenedForm): CopyPlan {
  const revision = computeRevision(opened);
  const revisionDigest = getRevisionDigest(opened);
  const trackingDigest = getTrackingDigest(opened);
  const copies = opened.form.sentCopies.filter(
    copy => copy.revision === revision && copy.revisionDigest === revisionDigest,
  );
  const issuedCopies = copies.filter(copy => getCopyState(copy) !== 'withdrawn');
  return {
    revision,
    revisionDigest,
    trackingDigest,
    storedCopy: [issuedCopies.at(-1), copies.at(-1)].find(
      copy => copy?.trackingDigest === trackingDigest,
    ),
    needsAsOfDate: issuedCopies.some(copy => copy.trackingDigest !== trackingDigest),
  };
}

export const isPinned = (form: FieldForm): boolean => form.currency !== null;

/**
 * Fills in what a migration leaves `null` because it depends on the company and the project. It
 * changes nothing that prints, and must run before the form's first change.
 */
export function pinPrintedState(opened: OpenedForm): FieldForm {
  const { form } = opened;
  if (isPinned(form)) {
    return form;
  }
  return {
    ...form,
    currency: getPrintedDetails(opened).letterhead.currency,
    frozen: form.status === 'draft' ? null : freezeDetails(opened, form.status),
    sentCopies: form.sentCopies.map(copy => ({
      ...copy,
      revisionDigest: copy.revisionDigest ?? getRevisionDigest(opened),
    })),
  };
}
