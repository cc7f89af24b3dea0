import assert from 'node:assert';
import { getContentData, getRevisionDigest } from '../../../src/domain/services/formParts';
import { listCopies } from '../../../src/domain/services/revisions';
import { findSection } from '../../../src/domain/services/signedSections';
import { listValidSignatures } from '../../../src/domain/services/signing';
import { mergeForm } from '../../../src/features/backup/domain/mergeForm';
import { readStoredForms } from './evidence';

/** Each phone derives a draft's revision from its own letterhead, when it saves the draft. */
export const omitDerivedFields = form => ({
  ...form,
  revision: undefined,
  hasDuplicateNumber: undefined,
});

function assertSignedContent(form, definition, signedContents) {
  const mainContent = {
    data: getContentData(form.data, definition),
    project: form.frozen?.project,
  };
  for (const { imageUri, sectionId } of form.signatures) {
    const content = {
      ...mainContent,
      section: findSection(form.data, definition, sectionId)?.content,
    };
    const signed = signedContents.get(imageUri) ?? { content, toName: form.frozen.to?.name };
    signedContents.set(imageUri, signed);
    assert.deepEqual(content, signed.content, `path=${imageUri} shows with other content`);
    assert.ok(
      !signed.toName || signed.toName === form.frozen.to?.name,
      `path=${imageUri} shows with another To`,
    );
  }
  assert.equal(
    listValidSignatures(form, form, definition).length,
    form.signatures.length,
    `number=${form.number} has a signature with no slot`,
  );
}

function assertStatus(opened) {
  const { form } = opened;
  if (form.status === 'sent') {
    const digest = getRevisionDigest(opened);
    assert.ok(
      listCopies(form, 'confirmed').some(
        copy => copy.revision === form.revision && copy.revisionDigest === digest,
      ),
      `number=${form.number} is Sent, but no confirmed copy prints it`,
    );
  } else {
    assert.equal(form.status, form.signatures.length > 0 ? 'signed' : 'draft');
  }
}

const openStoredForm = async ({ core }, form) => ({
  form,
  definition: core.catalog.of(form.type),
  company: await core.companyStore.get(),
  project: await core.projectStore.get(form.projectId),
});

/** Checks each form of `device` whose stored text no earlier call has seen. */
export async function assertFormRules(device, { checkedTexts, formIdsByNumber, signedContents }) {
  for (const [key, text] of device.phone.values) {
    if (key.startsWith('form/') && !checkedTexts.has(text)) {
      checkedTexts.add(text);
      const opened = await openStoredForm(device, JSON.parse(text).value);
      const { id, number } = opened.form;
      formIdsByNumber[number] ??= id;
      assert.equal(id, formIdsByNumber[number], `number=${number} was issued twice`);
      assertSignedContent(opened.form, opened.definition, signedContents);
      assertStatus(opened);
    }
  }
}

export async function assertMergeIsCommutative(first, second) {
  const secondForms = readStoredForms(second.phone);
  for (const form of readStoredForms(first.phone)) {
    const other = secondForms.find(({ id }) => id === form.id);
    if (other) {
      const opened = await openStoredForm(first, form);
      expect(omitDerivedFields(mergeForm(opened, other).form)).toEqual(
        omitDerivedFields(mergeForm({ ...opened, form: other }, form).form),
      );
    }
  }
}
