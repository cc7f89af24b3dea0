import { expect } from './app';

/** From the Forms tab and back. The ticket has one item and one labour line, with no rates. */
export async function signUnpricedTicket(app, jobDescription, itemDescription) {
  await app.newForm('Work Order');
  await app.tap('T&M Ticket', 'radio');
  await app.fill({ 'Job description': jobDescription, 'Directed by': 'Dana Whitfield' });
  await app.tap('Add item');
  await app.fill({ 'Item 1 description': itemDescription, 'Item 1 quantity': '1' });
  await app.tap('Add labour');
  await app.fill({ 'Labour 1 description': 'Journeyman', 'Labour 1 hours': '3' });
  await app.tap('Signatures');
  await app.sign();
  await expect(app.byId('form-status')).toHaveText('Signed');
  await app.tap('Back');
}
