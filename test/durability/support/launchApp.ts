import { launchTestApp } from '../../launchTestApp';
import { testPhone } from '../../standIns/testPhone';

/** `launchTestApp`, with the stores and ports at the top level of the result. */
export function launchApp(phone = testPhone()) {
  const app = launchTestApp(phone);
  return { ...app.core, ...app };
}

/** Returns an independent phone with the same storage, files and time. */
export function clonePhone({ values, stored, time }) {
  return Object.assign(testPhone({ values: new Map(values), stored: new Map(stored) }), { time });
}

export function advanceDays(phone, dayCount) {
  phone.time = new Date(phone.time.getTime() + dayCount * 86_400_000);
}

/** Stores `count` copies of `template` with consecutive sequences and creation times. */
export async function storeFormCopies(formStore, template, count) {
  const forms = Array.from({ length: count }, (_, index) => ({
    ...template,
    id: `${template.id}-copy-${index}`,
    sequence: template.sequence + index + 1,
    number: `COPY-${template.type}-${index}`,
    createdAt: new Date(Date.parse(template.createdAt) + index + 1).toISOString(),
  }));
  await formStore.put(forms);
  return forms;
}
