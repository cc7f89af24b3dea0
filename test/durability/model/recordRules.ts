// The four rules of docs/records.md, checked against what signers saw and the stand-ins received.
import assert from 'node:assert';
import { readStoredBytes } from '../support/invariants';
import { describeRevision } from './printout';

export const officeEmail = 'office@contractor.example';

const hasLeftPhone = delivery => delivery.result !== 'cancelled';

/** `seenPrintouts` holds, by signature image, the form as shown just before it was signed. */
export function assertSignedContent({ printout, versions, deliveries }, seenPrintouts) {
  for (const shown of [printout, ...[...versions, ...deliveries].map(each => each.printout)]) {
    for (const path of shown.signaturePaths) {
      const seen = seenPrintouts.get(path);
      assert.ok(
        shown.signedAddenda[path] === seen.signedAddendum,
        `Rule 1: signature=${path} was made on addendum="${seen.signedAddendum}" and appears under "${shown.signedAddenda[path]}"`,
      );
      assert.ok(
        shown.content === seen.content && (seen.to === '' || shown.to === seen.to),
        `Rule 1: signature=${path} was made on "${seen.content} ${seen.to}" and appears with "${shown.content} ${shown.to}"`,
      );
    }
  }
}

/** `askedPaths` are the signatures that this step's questions named. */
export function assertNoSignatureLost(form, previousForm, askedPaths) {
  const listAllPaths = each =>
    [each, ...each.versions].flatMap(({ printout }) => printout.signaturePaths);
  for (const path of previousForm.printout.signaturePaths) {
    assert.ok(
      form.printout.signaturePaths.includes(path) || askedPaths.includes(path),
      `Rule 1: signature=${path} was removed without a question`,
    );
  }
  const retainedPaths = listAllPaths(form);
  for (const path of listAllPaths(previousForm)) {
    assert.ok(retainedPaths.includes(path), `Rule 1: signature=${path} is not in History`);
  }
}

export function assertCopiesInHistory({ record, deliveries }, phone) {
  const storedPdfs = record.sentCopies.map(({ pdfUri }) => readStoredBytes(phone, pdfUri));
  for (const { name, bytes } of deliveries.filter(hasLeftPhone)) {
    assert.ok(
      storedPdfs.some(pdf => pdf.equals(bytes)),
      `Rule 2: name=${name} is not in History`,
    );
  }
}

/** A PDF's file name holds its number and revision. */
export function assertUniqueRevisions({ deliveries }) {
  const descriptions = {};
  for (const { name, printout } of deliveries.filter(
    each => hasLeftPhone(each) && !each.isWithdrawn,
  )) {
    const description = describeRevision(printout);
    descriptions[name] ??= description;
    assert.ok(
      description === descriptions[name],
      `Rule 3: name=${name} left as "${descriptions[name]}" and as "${description}"`,
    );
  }
}

/** `toId` and `copyTo` are the user's choices, and `warnings` are all that the form's reviews said. */
export function assertRecipients({ addresses }, { toId, copyTo }, contacts, warnings) {
  const chosen = contacts.filter(({ id, email }) => email && [toId, ...copyTo].includes(id));
  const expectedAddresses = [...chosen.map(({ email }) => email), officeEmail].sort();
  assert.deepEqual(
    [...addresses].sort(),
    expectedAddresses,
    `Rule 4: expected to=${expectedAddresses}, got to=${addresses}`,
  );
  assert.ok(
    !toId ||
      chosen.some(({ id }) => id === toId) ||
      warnings.some(text => text.startsWith(`${toId} `)),
    `Rule 4: no review said that to=${toId} will not get the form`,
  );
}

export function assertSentStatus({ state, printout, deliveries }) {
  assert.ok(
    state.status !== 'sent' ||
      deliveries.some(each => describeRevision(each.printout) === describeRevision(printout)),
    'The form has status=sent, but no PDF printed it as it is',
  );
}
