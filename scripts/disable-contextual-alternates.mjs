// Empties the `calt` feature of each bundled font, which would draw "36x14" as "36×14".
// Editing the files covers every Text and TextInput on every platform.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

/** OpenType requires a whole font to have this checksum. */
const fontChecksum = 0xb1b0afba;

function findTable(font, tag) {
  const recordOffset = font.indexOf(tag);
  const offset = font.readUInt32BE(recordOffset + 8);
  const paddedLength = Math.ceil(font.readUInt32BE(recordOffset + 12) / 4) * 4;
  return { recordOffset, bytes: font.subarray(offset, offset + paddedLength) };
}

function computeChecksum(bytes) {
  let sum = 0;
  for (let offset = 0; offset < bytes.length; offset += 4) {
    sum += bytes.readUInt32BE(offset);
  }
  return sum % 2 ** 32;
}

function disableFeature(font, featureTag) {
  const gsub = findTable(font, 'GSUB');
  const featureList = gsub.bytes.subarray(gsub.bytes.readUInt16BE(6));
  for (let index = 0; index < featureList.readUInt16BE(0); index++) {
    const record = featureList.subarray(2 + index * 6);
    if (record.toString('latin1', 0, 4) === featureTag) {
      const lookupCountOffset = record.readUInt16BE(4) + 2;
      featureList.writeUInt16BE(0, lookupCountOffset);
    }
  }
  font.writeUInt32BE(computeChecksum(gsub.bytes), gsub.recordOffset + 4);

  const checksumAdjustment = findTable(font, 'head').bytes.subarray(8);
  checksumAdjustment.writeUInt32BE(0);
  checksumAdjustment.writeUInt32BE((fontChecksum + 2 ** 32 - computeChecksum(font)) % 2 ** 32);
}

for (const fileName of readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'))) {
  const path = `assets/fonts/${fileName}`;
  const font = readFileSync(path);
  disableFeature(font, 'calt');
  writeFileSync(path, font);
}
