import { migrateBuiltInText } from './migrateBuiltInText';
import { migrateFormData } from './migrateFormData';
import { migrateLetterhead, type Format1Letterhead } from './migrateLetterhead';

interface Format1Copy {
  id: string;
  sentAt: string;
  sentTo: string[];
  revision: number;
}

interface Format1Form {
  type: string;
  status: string;
  revision: number;
  copyTo: string[];
  signatures: { role: string }[];
  data: { photos?: unknown[]; answer?: string };
  frozen: { letterhead: Format1Letterhead } | null;
  sentAt: string | null;
  sharedAt: string | null;
  sentCopies: Format1Copy[];
  otherVersions: { files: string[] }[];
}

const roleKeys: Record<string, string> = {
  Customer: 'customer',
  Technician: 'technician',
  Worker: 'worker',
  Attendee: 'attendee',
  'Ordered by': 'orderedBy',
  'Requested by': 'requestedBy',
  'Received by': 'receivedBy',
};

/** Matches no form's digest. */
const supersededDigest = 'superseded';

/** Only the copy that made the form Sent is known to print it as it is. */
function migrateCopy({ sentAt, sentTo, ...copy }: Format1Copy, form: Format1Form): object {
  const isCurrent = form.status === 'sent' && copy.revision === form.revision;
  // An RFI's answer may have been entered before or after its last copy.
  const printsNoTracking = sentAt === form.sentAt && !form.data.answer;
  return {
    ...copy,
    attachments: [],
    revisionDigest: isCurrent ? null : supersededDigest,
    trackingDigest: printsNoTracking ? '' : supersededDigest,
    attempts: [
      { id: copy.id, channel: 'email', state: 'confirmed', time: sentAt, recipients: sentTo },
    ],
  };
}

/** Format 1 kept only the time of a share. It becomes a pending copy, which holds its revision. */
function migrateShare({ status, sharedAt, revision }: Format1Form): object[] {
  if (status === 'sent' || sharedAt === null) {
    return [];
  }
  const id = `shared-${Date.parse(sharedAt)}`;
  const attempts = [{ id, channel: 'share', state: 'pending', time: sharedAt, recipients: [] }];
  return [
    {
      id,
      revision,
      pdfUri: null,
      pages: 0,
      attachments: [],
      // A draft's details are not frozen, so what it printed when shared is unknown.
      revisionDigest: status === 'draft' ? supersededDigest : null,
      trackingDigest: '',
      attempts,
    },
  ];
}

/** Format 1 recorded no payments, so a work order that was issued then may have been paid. */
const markUntracked = (
  { type, status, sharedAt, sentCopies }: Format1Form,
  data: object,
): object =>
  type === 'workOrder'
    ? { ...data, isUntracked: status !== 'draft' || sharedAt !== null || sentCopies.length > 0 }
    : data;

export function migrateForm(form: Format1Form): object {
  const { photos = [], ...data } = form.data;
  const keyed = migrateBuiltInText(form.type, migrateFormData(markUntracked(form, data)));
  return {
    ...form,
    data: keyed.data,
    signedWording: form.signatures.length > 0 ? keyed.wording : {},
    language: null,
    photos,
    attachments: [],
    currency: null,
    // Format 1 ticked contacts by itself.
    isCopyToConfirmed: form.copyTo.length === 0,
    signatures: form.signatures.map(signature => ({
      ...signature,
      role: roleKeys[signature.role] ?? signature.role,
      language: 'en',
    })),
    frozen: form.frozen && {
      ...form.frozen,
      letterhead: migrateLetterhead(form.frozen.letterhead),
      isLetterheadProvisional: !form.frozen.letterhead.name,
    },
    acceptedReview: [],
    voidedOn: null,
    versionVector: {},
    sentCopies: [...form.sentCopies.map(copy => migrateCopy(copy, form)), ...migrateShare(form)],
    // `files` included the logo, which cannot be told from a signature.
    versions: form.otherVersions.map(version => ({
      ...version,
      reason: 'merged',
      signerNames: [],
      files: [],
      sharedFiles: version.files,
    })),
  };
}
