import { readPdf } from '../../e2e/support/readPdf';
import type { AppDriver } from '../driver/AppDriver';
import {
  createForm,
  expandDetails,
  setCompany,
  signPad,
  takeSentMail,
  tapIfPresent,
} from './support/steps';
import { expect, test } from './support/test';

const sampleText = 'Level 3 corridor';

/** The type cards are the only buttons on New Form that have a hint. */
async function listFormTypes(app: AppDriver): Promise<string[]> {
  await app.tap('New form');
  await tapIfPresent(app, 'More forms');
  const typeNames = app
    .listNames('button')
    .filter(name => app.getElement(name, 'button').props.accessibilityHint);
  await app.tap('Back');
  return typeNames;
}

/** Adds a row to each list. A sheet that opens instead is audited and dismissed. */
async function addRows(app: AppDriver): Promise<void> {
  for (const name of app.listNames('button').filter(each => each.startsWith('Add '))) {
    await app.tap(name);
    if (app.isModalOpen) {
      await app.dismissModal();
    }
  }
}

async function fillEmptyInputs(app: AppDriver): Promise<void> {
  const emptyInputNames = app.listNames('textbox').filter(name => !app.getValue(name));
  const chooseText = (name: string): string => {
    const { keyboardType = 'default' } = app.getElement(name, 'textbox').props;
    return keyboardType === 'default' && !/time/i.test(name) ? sampleText : '2';
  };
  await app.fill(Object.fromEntries(emptyInputNames.map(name => [name, chooseText(name)])));
}

test('every form type is filled in, signed, previewed and e-mailed', async ({ app }) => {
  await setCompany(app);
  const typeNames = await listFormTypes(app);
  expect(typeNames.length).toBeGreaterThanOrEqual(7);

  for (const typeName of typeNames) {
    await test.step(typeName, async () => {
      await createForm(app, typeName);
      await addRows(app);
      await expandDetails(app);
      await fillEmptyInputs(app);

      await app.tap('Signatures');
      await tapIfPresent(app, 'Sign anyway');
      await app.tap('Read');
      expect(app.getScreenText()).toContain(sampleText);
      await app.tap('Back');
      await signPad(app, 'Cai Nguyễn');
      await tapIfPresent(app, 'Stop signing');

      await app.tap('Preview PDF');
      expect(app.listNames()).toContain('Page 1');
      await app.tap('Back');

      await app.tap('E-mail', 'button');
      const { attachments } = await takeSentMail(app);
      const pdf = await readPdf(attachments[0].bytes);
      expect(pdf.text).toContain(sampleText);
      expect(pdf.text).toContain('Cai Nguyễn');
      expect(app.listNames()).toContain('Sent');
      await app.tap('Back');
    });
  }
});
