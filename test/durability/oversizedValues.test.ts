import { readRecordFile } from '../../src/application/recordFiles';
import { DamagedDataError } from '../../src/domain/errors';
import { defaultMaxBytes } from '../../src/domain/format/codec';
import { getFormFormat } from '../../src/domain/format/valueFormats';
import { launchApp } from './support/launchApp';

let app, formId, oversizedText;

beforeEach(async () => {
  app = launchApp();
  formId = (await app.actions.start('workOrder')).id;
  // Valid in all but its size.
  oversizedText = app.phone.values.get(`form/${formId}`).padEnd(defaultMaxBytes + 1);
});

test('an oversized stored value is refused before it is parsed', async () => {
  app.phone.values.set(`form/${formId}`, oversizedText);
  const parse = jest.spyOn(JSON, 'parse');

  await expect(app.formStore.get(formId)).rejects.toThrow(DamagedDataError);

  const parsedLengths = parse.mock.calls.map(([text]) => text.length);
  parse.mockRestore();
  expect(parsedLengths).not.toContain(oversizedText.length);
});

test('an oversized record file is refused before it is read', async () => {
  await app.files.writeText('versions/large.json', oversizedText);
  const readText = jest.spyOn(app.files, 'readText');

  await expect(
    readRecordFile(app.files, 'versions/large.json', getFormFormat(app.catalog)),
  ).rejects.toThrow(DamagedDataError);

  expect(readText).not.toHaveBeenCalled();
});
