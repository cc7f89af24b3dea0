// Compares the catalogues with the source and with each other. Writes nothing.
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { findCatalogErrors } from './findCatalogErrors.mjs';

const [catalog] = await getCatalogs(getConfig());
const sourceMessages = await catalog.collect();
if (!sourceMessages) {
  throw new Error('Message extraction failed.');
}
const errors = findCatalogErrors(sourceMessages, await catalog.readAll());
for (const { language, message, reason } of errors) {
  console.error(`src/locales/${language}.po: ${reason}: ${JSON.stringify(message)}`);
}
console.log(`${Object.keys(sourceMessages).length} messages, ${errors.length} errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
