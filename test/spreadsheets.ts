import { strToU8, zipSync } from 'fflate';

const mainNamespace = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const relationshipNamespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const escapeXml = text => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

function buildCellXml(cell, address) {
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escapeXml(cell)}</t></is></c>`;
}

/** Supports columns A to Z. */
function buildRowXml(cells, rowIndex) {
  const cellsXml = cells.map((cell, columnIndex) =>
    cell === '' ? '' : buildCellXml(cell, String.fromCharCode(65 + columnIndex) + (rowIndex + 1)),
  );
  return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
}

/** Each value of `sheetsByName` is an array of rows, or the XML inside `<sheetData>`. */
export function buildXlsx(sheetsByName, sharedStrings = []) {
  const sheets = Object.entries(sheetsByName).map(([name, rows], index) => ({
    name,
    id: index + 1,
    xml: typeof rows === 'string' ? rows : rows.map(buildRowXml).join(''),
  }));
  const sheetList = sheets.map(
    ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationships = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${relationshipNamespace}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const strings = sharedStrings.map(text => `<si><t>${escapeXml(text)}</t></si>`);
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${mainNamespace}" xmlns:r="${relationshipNamespace}"><sheets>${sheetList.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ['xl/sharedStrings.xml', `<sst xmlns="${mainNamespace}">${strings.join('')}</sst>`],
    ...sheets.map(({ id, xml }) => [
      `xl/worksheets/sheet${id}.xml`,
      `<worksheet xmlns="${mainNamespace}"><sheetData>${xml}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

export const buildCsv = (...lines) => Buffer.from(lines.join('\n'));
