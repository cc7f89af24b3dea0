import assert from 'node:assert';
import equal from 'fast-deep-equal';
import { unzipSync } from 'fflate';
import { readProject, readStoredBytes, readVerifiedState } from '../support/invariants';
import { toModelState } from './modelState';
import { readFormPrintout } from './printout';
import {
  assertCopiesInHistory,
  assertNoSignatureLost,
  assertRecipients,
  assertSentStatus,
  assertSignedContent,
  assertUniqueRevisions,
} from './recordRules';

/** The model's entry for `record`. Its deliveries and warnings carry over from `previous`. */
function observeForm(app, record, context, previous) {
  if (previous?.record === record && equal(previous.context, context)) {
    return { ...previous };
  }
  const readPrintout = form =>
    readFormPrintout({ ...context, form, definition: app.catalog.of(form.type) });
  const readVersion = ({ id, recordUri }) => {
    const bytes = readStoredBytes(app.phone, recordUri);
    const unchangedVersion = previous?.versions.find(version => version.bytes === bytes);
    if (unchangedVersion) {
      return unchangedVersion;
    }
    const { value } = JSON.parse(bytes.toString());
    return { id, bytes, record: value, printout: readPrintout(value) };
  };
  return {
    id: record.id,
    type: record.type,
    number: record.number,
    record,
    context,
    state: toModelState(record),
    printout: readPrintout(record),
    versions: record.versions.map(readVersion),
    deliveries: previous?.deliveries ?? [],
    warnings: previous?.warnings ?? [],
  };
}

/** For the zip of an export, gives its current PDF under the name that an e-mail would use. */
function unpackExport(file) {
  if (!file.name.endsWith('.zip')) {
    return file;
  }
  const namePattern = /^\S+ (\S+(?: Rev \d+)?) Project\d+\.pdf$/;
  const [entryName, bytes] = Object.entries(unzipSync(file.bytes)).find(([name]) =>
    namePattern.test(name),
  );
  return { ...file, name: entryName.replace(namePattern, '$1.pdf'), bytes };
}

/** Removes and returns what the mail and share stand-ins have received. */
function takeDeliveries({ mailed, shared }, { readPdfPrintout }, result) {
  const mails = mailed
    .splice(0)
    .map(mail => ({ ...mail, name: mail.attachmentName, path: mail.attachmentUri }));
  return [...mails, ...shared.splice(0).map(unpackExport)].map(({ name, path, to, bytes }) => {
    const pdf = Buffer.from(bytes);
    return { name, path, addresses: to, result, bytes: pdf, printout: readPdfPrintout(pdf) };
  });
}

/** A form may be unchanged, or in the plan's intermediate state, only if the step failed. */
function assertMatchesPlan(model, plan, forms, isAcknowledged) {
  for (const number of Object.keys({ ...model.forms, ...plan.expectedStates, ...forms })) {
    const previousState = model.forms[number]?.state;
    const allowedStates = [...(plan.expectedStates?.[number] ?? [previousState])];
    if (!isAcknowledged) {
      allowedStates.push(
        previousState,
        number === plan.number ? plan.intermediateState : previousState,
      );
    }
    const state = forms[number]?.state;
    if (!allowedStates.some(allowed => equal(allowed, state))) {
      assert.fail(
        `number=${number} is ${JSON.stringify(state)}, expected one of ${JSON.stringify(allowedStates)}`,
      );
    }
  }
}

function recordSignature(model, form, { signerName, sectionId, signedAddendum = '' }) {
  const signature = form.record.signatures.find(
    each => each.signerName === signerName && each.sectionId === sectionId,
  );
  if (signature && !model.seenPrintouts.has(signature.imageUri)) {
    assert.ok(
      form.printout.signaturePaths.includes(signature.imageUri),
      'The signature is not shown',
    );
    model.seenPrintouts.set(signature.imageUri, {
      ...model.forms[form.number].printout,
      signedAddendum,
    });
  }
}

function verifyDeliveries(form, deliveries, plan, { contacts }) {
  for (const delivery of deliveries) {
    assert.deepEqual(delivery.printout, form.printout);
    if (delivery.addresses) {
      assertRecipients(delivery, plan.intermediateState, contacts, form.warnings);
    }
  }
}

/** Checks the store against `plan` and the rules of records, then advances `model` to it. */
export async function verifyStep(app, model, plan, { isAcknowledged, askedPaths, warnings }) {
  const { forms: records, company } = await readVerifiedState(app);
  for (const projectId of Object.keys(model.projects)) {
    model.projects[projectId] = await readProject(app, projectId);
  }
  const previousForms = { ...plan.restoredForms, ...model.forms };
  const forms = {};
  for (const record of records) {
    const { id, number, projectId } = record;
    model.formIds[number] ??= id;
    assert.equal(id, model.formIds[number], `number=${number} was issued twice`);
    forms[number] = observeForm(
      app,
      record,
      { company, project: model.projects[projectId] },
      previousForms[number],
    );
  }

  const target = forms[plan.number];
  const deliveries = takeDeliveries(app.phone, model, plan.deliveryResult);
  if (isAcknowledged) {
    assert.equal(deliveries.length, plan.deliveryResult ? 1 : 0);
  }
  if (target) {
    target.deliveries = [...target.deliveries, ...deliveries];
    target.warnings = [...target.warnings, ...warnings];
    recordSignature(model, target, plan);
    verifyDeliveries(target, deliveries, plan, model.projects[target.state.projectId]);
  }
  for (const form of Object.values(forms)) {
    assertSignedContent(form, model.seenPrintouts);
    assertNoSignatureLost(form, previousForms[form.number] ?? form, askedPaths);
    assertCopiesInHistory(form, app.phone);
    assertUniqueRevisions(form);
    assertSentStatus(form);
  }
  assertMatchesPlan(model, plan, forms, isAcknowledged);
  Object.assign(model, { forms, companyName: company.name });
}
