/** The last shared CSV file, as one object a row by heading. No cell may hold a comma. */
export function readSharedCsv(phone) {
  const [headings, ...rows] = Buffer.from(phone.shared.at(-1).bytes)
    .toString()
    .trim()
    .split('\r\n')
    .map(line => line.replaceAll('"', '').split(','));
  return rows.map(cells =>
    Object.fromEntries(headings.map((heading, index) => [heading, cells[index]])),
  );
}
