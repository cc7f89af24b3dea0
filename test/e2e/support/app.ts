import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { readPdf } from './readPdf';

/** Drives the app as a user does, by the accessible names of what is on screen. */
export class AppDriver {
  constructor(readonly page) {}

  control(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  field(name) {
    return this.control(name, 'textbox');
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  byId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(name, role = 'button') {
    await this.control(name, role).click();
  }

  /** Fills fields by name, in order. */
  async fill(values) {
    for (const [name, value] of Object.entries(values)) {
      await this.field(name).fill(value);
    }
  }

  async select(name, option) {
    await this.tap(name);
    await this.tap(option, 'radio');
  }

  async pickDay(name, day) {
    await this.tap(name);
    await this.page.locator('input[type=date]').fill(day);
    await this.tap('Done');
  }

  /** Taps a button that opens a file chooser, and answers it. */
  async upload(name, files) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(files);
  }

  async download(act) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 120_000 }),
      act(),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  /** From any tab, and back to Forms. */
  async setCompany(values = {}, logo = undefined) {
    await this.tap('Settings', 'tab');
    await this.tap('Company');
    await this.fill({ 'Company name': 'Northline Mechanical', ...values });
    if (logo) {
      await this.upload(/^(Choose|Change) logo$/, logo);
      await expect(this.control('Change logo')).toBeEnabled();
    }
    await this.tap('Save');
    await this.tap('Forms', 'tab');
  }

  /** From any tab, and back to Forms. Sets GST 5% and PST 7%, and any other `values`. */
  async setTwoTaxes(values = {}) {
    await this.tap('Settings', 'tab');
    await this.tap('Tax and currency');
    await this.tap('Add a second tax');
    await this.fill({
      'Tax name': 'GST',
      'Default tax %': '5',
      'Second tax name': 'PST',
      'Second tax %': '7',
      ...values,
    });
    await this.tap('Save');
    await this.tap('Forms', 'tab');
  }

  /** From any tab, and back to Forms. Each contact is `[name, role, e-mail]`. */
  async addProject(values = {}, contacts = [['Dana Whitfield', 'Client', 'dana@client.example']]) {
    await this.tap('Projects', 'tab');
    await this.tap('New project');
    await this.fill({ 'Project name': 'Harbour View', ...values });
    for (const [index, [name, role, email]] of contacts.entries()) {
      const row = `Contact ${index + 1}`;
      await this.tap('Add contact');
      await this.fill({ [`${row} name`]: name, [`${row} role`]: role, [`${row} e-mail`]: email });
    }
    await this.tap('Save');
    await this.tap('Forms', 'tab');
  }

  /** From the Forms tab, on the last project, or on a new one if there is none. */
  async newForm(type) {
    await this.tap('New form');
    await expect(this.control(type)).toBeVisible();
    if (await this.field('Project name').isVisible()) {
      await this.fill({ 'Project name': 'Harbour View' });
    }
    await this.tap(type);
    await expect(this.byId('form-number')).toBeVisible();
  }

  /** Requires a viewport wide enough for the development panel. */
  async loadSampleData() {
    await Promise.all([
      this.page.waitForEvent('load', { timeout: 150_000 }),
      this.control('Load sample data').click(),
    ]);
    await expect(this.byId('form-row').first()).toBeVisible();
  }

  async openForm(number) {
    await this.byId('form-row').filter({ hasText: number }).last().click();
  }

  /** Draws on the open pad. Each `variant` is a different signature. */
  async scribble(variant = 0) {
    const { x, y, width, height } = await this.page.getByLabel('Signature pad').boundingBox();
    const at = step => [
      x + width * (0.15 + step * 0.028 + 0.05 * Math.cos(step * 0.9)),
      y +
        height / 2 +
        Math.min(40, height / 4) * Math.sin(step * (0.9 + variant * 0.07)) * (1 - step / 40),
    ];
    await this.page.mouse.move(...at(0));
    await this.page.mouse.down();
    for (let step = 1; step <= 24; step++) {
      await this.page.mouse.move(...at(step));
    }
    await this.page.mouse.up();
  }

  /** Signs on the open pad. */
  async sign(name = 'Dana Whitfield') {
    await this.fill({ 'Signer name': name });
    await this.scribble();
    await this.tap('Done');
  }

  /** Waits for the composer, and reads it and its attachment. */
  async mail() {
    const dialog = this.page.getByRole('dialog', { name: 'Mail', exact: true });
    await expect(dialog).toBeVisible({ timeout: 150_000 });
    const [to, subject, body] = await Promise.all(
      ['To', 'Subject', 'Body'].map(name => dialog.getByLabel(name, { exact: true }).inputValue()),
    );
    const { name, bytes } = await this.download(() =>
      dialog.getByRole('link', { name: 'Attachment' }).click(),
    );
    return { to, subject, body, fileName: name, pdf: await readPdf(bytes) };
  }

  /** Answers "Who gets this e-mail?" by ticking `checkboxNames` in order. */
  async chooseRecipients(...checkboxNames) {
    await expect(this.control('Who gets this e-mail?', 'heading')).toBeVisible();
    for (const name of checkboxNames) {
      await this.tap(name, 'checkbox');
    }
    await this.tap('Continue');
  }

  /** Shares the form that is open in the editor, and reads its PDF. */
  async sharedPdf({ acceptReview = false } = {}) {
    await this.tap('More');
    const { bytes } = await this.download(async () => {
      await this.tap('Share');
      if (acceptReview) {
        await this.tap('Send anyway');
      }
    });
    return readPdf(bytes);
  }
}

/** Each test starts on a fresh install, and fails on any warning or error in the console. */
export const test = base.extend({
  app: async ({ page }, run) => {
    const complaints = [];
    page.on(
      'console',
      message => ['warning', 'error'].includes(message.type()) && complaints.push(message.text()),
    );
    page.on('pageerror', error => complaints.push(error.stack));
    await page.goto('/');
    await run(Object.assign(new AppDriver(page), { complaints }));
    expect(complaints).toEqual([]);
  },
});

export { expect };
