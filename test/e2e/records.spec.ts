import { expect, test } from './support/app';
import { countSignaturePixels } from './support/crew';

test('a work order’s PDFs follow its record from the first share to Void', async ({ app }) => {
  test.slow();
  await app.setCompany();
  await app.addProject();
  await app.newForm('Work Order');
  await app.select('To', 'Dana Whitfield · Client');
  await app.tap('Add item');
  await app.fill({ 'Item 1 description': 'Belt', 'Item 1 quantity': '2', 'Item 1 rate': '100' });

  const firstPdf = await test.step('the first share has no revision', async () => {
    await app.tap('Signatures');
    await app.sign('Ana Silva');
    const pdf = await app.sharedPdf();
    expect(pdf.text).toMatch(/WO-0001.*Total \$200\.00.*Ana Silva/);
    expect(pdf.text).not.toContain('Rev');
    await app.tap('Mark as sent');
    await expect(app.byId('form-status')).toHaveText('Sent');
    return pdf;
  });

  const revisedPdf = await test.step('an edit is signed again and e-mailed as Rev 1', async () => {
    await app.fill({ 'Item 1 quantity': '3' });
    await app.tap('Edit anyway');
    await app.tap('E-mail');
    await app.tap('Sign now');
    await app.sign('Ben Okafor');
    const { body, fileName, pdf } = await app.mail();
    expect(fileName).toBe('WO-0001 Rev 1.pdf');
    expect(body).toContain('WO-0001 Rev 1');
    expect(pdf.text).toMatch(/WO-0001 Rev 1.*Total \$300\.00.*Ben Okafor/);
    expect(pdf.text).not.toContain('Ana Silva');
    return pdf;
  });

  await test.step('a reload in the composer leaves a pending copy', async () => {
    await app.page.reload();
    await app.openForm('WO-0001');
    await expect(app.text('Did WO-0001 Rev 1 go out?')).toBeVisible();
    await expect(app.byId('form-status')).toHaveText('Signed');
    await app.tap('Mark as sent');
    await expect(app.byId('form-status')).toHaveText('Sent');
  });

  await test.step('History holds both PDFs byte for byte', async () => {
    await app.tap('More');
    await app.tap('History');
    for (const [title, pdf] of [
      ['WO-0001', firstPdf],
      ['WO-0001 Rev 1', revisedPdf],
    ]) {
      await app.tap(title);
      const { bytes } = await app.download(() => app.tap('Share'));
      expect(bytes.equals(pdf.bytes), title).toBe(true);
      await app.tap('Back');
    }
  });

  await test.step('the restored version goes out as Rev 2 with its own signature', async () => {
    await app.tap('Before an edit');
    await app.tap('Restore this version');
    await app.tap('Restore');
    await expect(app.byId('total')).toHaveText('$200.00');
    const pdf = await app.sharedPdf();
    expect(pdf.text).toMatch(/WO-0001 Rev 2.*Total \$200\.00.*Ana Silva/);
    expect(pdf.text).not.toMatch(/Ben Okafor|VOID|As of/);
    expect(await countSignaturePixels(pdf.pages[0], 'Ana Silva')).toBeGreaterThan(150);
  });

  await test.step('Void is printed under the same revision', async () => {
    await app.tap('More');
    await app.tap('Delete');
    await expect(app.text('Delete WO-0001?')).toBeVisible();
    await app.tap('Void');
    await expect(app.control('Undo void')).toBeVisible();
    const { text } = await app.sharedPdf();
    expect(text).toMatch(/WO-0001 Rev 2.*Ana Silva/);
    expect(text).toContain('VOID');
    expect(text).toContain('As of');
  });
});
