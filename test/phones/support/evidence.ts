import assert from 'node:assert';
import { readStoredBytes } from '../../durability/support/invariants';

/** A typed text from `createText`, a signature's image or a sent PDF. */
const evidencePattern = /Text\d+\b|(?<="(?:imageUri|pdfUri)": ?")[^"]+/g;
const derivedKeyPattern = /^(forms|projects|search|changes)\b/;

const findEvidence = texts => new Set(texts.flatMap(text => text.match(evidencePattern) ?? []));

const listRecordTexts = phone =>
  [...phone.values].flatMap(([key, text]) => (derivedKeyPattern.test(key) ? [] : text));

const listFileTexts = (phone, directory) =>
  [...phone.stored.keys()]
    .filter(path => path.startsWith(directory) && path.endsWith('.json'))
    .map(path => readStoredBytes(phone, path).toString());

export const isTypedText = evidence => evidence.startsWith('Text');

/** By typed text, how often the phone's records hold it. History is not counted. */
export function countTypedTexts(phone) {
  const counts = new Map();
  for (const text of listRecordTexts(phone).flatMap(record => record.match(/Text\d+\b/g) ?? [])) {
    counts.set(text, (counts.get(text) ?? 0) + 1);
  }
  return counts;
}

export const listPhoneEvidence = phone =>
  findEvidence([...listRecordTexts(phone), ...listFileTexts(phone, 'versions/')]);

export const listStagedEvidence = (phone, staged) =>
  findEvidence(listFileTexts(phone, `${staged.reader.staging.path}/`));

/** Only a text that a user has overwritten or removed, on any phone, may be absent. */
export function assertEvidenceKept(phone, expectedEvidence, replacedTexts) {
  const actualEvidence = listPhoneEvidence(phone);
  for (const evidence of expectedEvidence) {
    assert.ok(
      actualEvidence.has(evidence) || replacedTexts.has(evidence),
      `evidence=${evidence} was lost`,
    );
    assert.ok(isTypedText(evidence) || phone.stored.has(evidence), `path=${evidence} has no file`);
  }
}

/** The stored forms, sorted by id. It skips the schema, which would dominate a long run. */
export const readStoredForms = phone =>
  [...phone.values.keys()]
    .filter(key => key.startsWith('form/'))
    .sort()
    .map(key => JSON.parse(phone.values.get(key)).value);
