import { msg } from '@lingui/core/macro';
import type { CompanyRegistration } from '../../../domain/entities/Company';
import type { Locale } from '../../../domain/locale';
import { scaleToFit } from '../../../domain/Scene';
import type { FormHeading } from '../../../domain/services/presentation';
import { joinParts } from '../../../domain/services/text';
import { textWidth } from '../../../domain/services/textWidth';
import { faces, inks } from './pageStyle';
import { drawLine, leadingOf, linesOf, rowStrips, type Run, type TextColumn } from './rowStrips';
import { spaced, type Strip } from './Strip';
import { boxedRow } from './textBlocks';

const logoBox = { width: 240, height: 60 };
/** A wider logo stands over the company's details, not beside them. */
const besideWidth = 120;
const tallestHead = 190;
const gutter = 14;

/** Stacks a column's lines from `top`. Those past the tallest head are handed back to flow on. */
function stack(column: TextColumn, top: number): Strip & { rest: TextColumn } {
  const lines = linesOf(column);
  const placed: { line: Run; y: number }[] = [];
  let height = top;
  for (const line of lines) {
    if (height < tallestHead) {
      placed.push({ line, y: height });
      height += leadingOf(line);
    }
  }
  return {
    height,
    draw: pen => placed.forEach(({ line, y }) => drawLine(pen, column, line, y)),
    rest: { ...column, runs: lines.slice(placed.length) },
  };
}

function formatRegistration({ kind, taxName, value }: CompanyRegistration, { t }: Locale): string {
  if (kind === 'licence') {
    return t(msg`Licence ${value}`);
  }
  return t(taxName ? msg`${taxName} no. ${value}` : msg`Tax ID ${value}`);
}

/** The logo and company at the left; the title, number and date at the right. */
export function letterheadStrips(
  { locale, letterhead, name, number, date, asOf = '' }: FormHeading,
  width: number,
): Strip[] {
  const { logoUri, logoAspect } = letterhead;
  const logoHeight = logoUri ? scaleToFit({ width: logoAspect, height: 1 }, logoBox) : 0;
  const logo = { x: 0, y: 0, width: logoHeight * logoAspect, height: logoHeight };
  const beside = logo.width <= besideWidth;
  const left = logoUri && beside ? logo.width + gutter : 0;
  const titleWidth = Math.min(220, Math.max(130, textWidth(name, faces.title.size, true) + 1));

  const company = stack(
    {
      x: left,
      width: width - titleWidth - gutter - left,
      align: 'left',
      runs: [
        [letterhead.name, faces.lead],
        [letterhead.addressLines.join('\n'), faces.small],
        [joinParts([letterhead.phone, letterhead.email]), faces.small],
        [
          joinParts(letterhead.registrations.map(entry => formatRegistration(entry, locale))),
          faces.small,
        ],
      ],
    },
    beside ? 0 : logo.height + 6,
  );
  const title = stack(
    {
      x: width - titleWidth,
      width: titleWidth,
      align: 'right',
      runs: [
        [name, faces.title],
        [number, faces.lead],
        [date, faces.body],
        [asOf, faces.strong],
      ],
    },
    0,
  );

  return [
    {
      height: Math.max(logo.height, company.height, title.height),
      draw: pen => {
        if (logoUri) {
          pen.image({ path: logoUri, ...logo });
        }
        company.draw(pen);
        title.draw(pen);
      },
    },
    ...rowStrips([company.rest, title.rest]),
    { height: 10, draw: pen => pen.rule(0, 9, width, 0, inks.brand, 1.5) },
  ];
}

/** The ruled block for project, To and From. */
export function partyStrips(
  { locale, project, to, from, letterhead }: FormHeading,
  width: number,
): Strip[] {
  const { t } = locale;
  const cell = (label: string, lead = '', ...more: (string | undefined)[]): Run[] => [
    [label, faces.caption],
    [lead, faces.strong],
    [joinParts(more, '\n'), faces.body],
  ];
  const cells = [
    cell(
      t(msg`Project`),
      project.name,
      project.jobNumber && t(msg`Job ${{ jobNumber: project.jobNumber }}`),
      project.siteAddress,
    ),
    cell(t(msg`To`), to?.name, to?.role),
    from.trim() ? cell(t(msg`From`), from, letterhead.name) : cell(t(msg`From`), letterhead.name),
  ];
  return spaced(boxedRow(cells, width), 12);
}
