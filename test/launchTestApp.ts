import { coreToken } from '../dev/coreToken';
import { formActions } from './formActions';
import { testPhone } from './standIns/testPhone';

/** Starts the services on `phone` without rendering. Passing a used `phone` simulates a restart. */
export function launchTestApp(phone = testPhone()) {
  const services = phone.launch();
  return { phone, services, core: services(coreToken), actions: formActions(services) };
}

/** Builds the PDF of `formId` with an empty page cache, and returns its page scenes. */
export async function renderPdfPages(phone, formId) {
  const firstPageIndex = phone.painted.length;
  const { sessions, pdfBuilder } = phone.launch()(coreToken);
  const { form, company, project } = await sessions.readForm(formId);
  await pdfBuilder.build(form, company, { project });
  // The other scenes are photos that were flattened with their markup.
  return phone.painted.slice(firstPageIndex).filter(scene => scene.photos);
}

export async function renderPdfText(phone, formId) {
  const pages = await renderPdfPages(phone, formId);
  return pages.flatMap(page => page.labels.map(label => label.text)).join(' ');
}

/** The text of the page that was captured last. */
export const getLastPageText = phone =>
  phone.painted
    .at(-1)
    .labels.map(label => label.text)
    .join(' ');
