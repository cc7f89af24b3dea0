import { msg } from '@lingui/core/macro';
import type { CompanyRegistration } from '../../../domain/entities/Company';
import type { Locale } from '../../../domain/locale';
import { scaleToFit } from '../../../domain/Scene';
import { clampNumber } from '../../../domain/services/math';
import type { FormHeading } from '../../../domain/services/presentation';
import { joinParts } from '../../../domain/services/text';
import { textWidth } from '../../../domain/services/textWidth';
import { measureColumn } from './columnWidths';
import type { LayoutContext } from './LayoutContext';
import { gutter, inks, type Face, type PageStyle } from './pageStyle';
import {
  buildRowStrips,
  drawLine,
  getLineHeight,
  wrapColumn,
  type Run,
  type TextColumn,
} from './rowStrips';
import type { Strip } from './Strip';
import { buildBoxRow } from './textBlocks';

const maxLogoHeight = 60;
const maxLetterheadHeight = 190;
const minTitleWidth = 80;
const maxTitleWidth = 220;
/** A logo up to this wide always stands beside the company's details. */
const narrowLogoWidth = 120;

/** Stacks a column's lines from `top`. Those past `maxLetterheadHeight` are returned as `overflow`. */
function stackLines(column: TextColumn, top: number): Strip & { overflow: TextColumn } {
  const lines = wrapColumn(column);
  const placedLines: { line: Run; y: number }[] = [];
  let height = top;
  for (const line of lines) {
    if (height < maxLetterheadHeight) {
      placedLines.push({ line, y: height });
      height += getLineHeight(line[1]);
    }
  }
  return {
    height,
    draw: pen => placedLines.forEach(({ line, y }) => drawLine(pen, column, line, y)),
    overflow: { ...column, runs: lines.slice(placedLines.length) },
  };
}

function formatRegistration({ kind, taxName, value }: CompanyRegistration, { t }: Locale): string {
  if (kind === 'licence') {
    return t(msg`Licence ${value}`);
  }
  return t(taxName ? msg`${taxName} no. ${value}` : msg`Tax ID ${value}`);
}

/** Joins `parts` into as few lines of `width` as it can without breaking a part. */
function packParts(parts: string[], width: number, face: Face): Run[] {
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    if (textWidth(joinParts([line, part]), face.size) > width) {
      lines.push(line);
      line = '';
    }
    line = joinParts([line, part]);
  }
  return [...lines, line].map(text => [text, face]);
}

function listCompanyRuns(
  { letterhead, locale }: FormHeading,
  width: number,
  { faces }: PageStyle,
): Run[] {
  const registrations = letterhead.registrations.map(entry => formatRegistration(entry, locale));
  return [
    [letterhead.name, faces.lead],
    [letterhead.addressLines.join('\n'), faces.small],
    ...packParts([letterhead.phone, letterhead.email], width, faces.small),
    ...packParts(registrations, width, faces.small),
  ];
}

/** The logo and company at the left; the title, number and date at the right. */
export function buildLetterheadStrips(
  heading: FormHeading,
  { width, style }: LayoutContext,
): Strip[] {
  const { letterhead, name, number, date, asOf = '' } = heading;
  const { logoUri, logoAspect } = letterhead;
  const { faces, boxPadding } = style;
  const logoBox = { width: style.maxLogoWidth, height: maxLogoHeight };
  const logoHeight = logoUri ? scaleToFit({ width: logoAspect, height: 1 }, logoBox) : 0;
  const logo = { x: 0, y: 0, width: logoHeight * logoAspect, height: logoHeight };

  const titleRuns: Run[] = [
    [name, faces.title],
    [number, faces.lead],
    [date, faces.body],
    [asOf, faces.strong],
  ];
  const titleWidth = clampNumber(
    measureColumn(titleRuns, 1, 0).lineWidth,
    minTitleWidth,
    maxTitleWidth,
  );
  const title = stackLines(
    { x: width - titleWidth, width: titleWidth, align: 'right', runs: titleRuns },
    0,
  );

  // The company's details go under a wide logo if they would have to wrap beside it.
  const companyRight = width - titleWidth - gutter;
  const minCompanyWidth = measureColumn(listCompanyRuns(heading, 0, style), 1, 0).lineWidth;
  const isBesideLogo =
    logo.width <= narrowLogoWidth || logo.width + gutter + minCompanyWidth <= companyRight;
  const x = logoUri && isBesideLogo ? logo.width + gutter : 0;
  const company = stackLines(
    {
      x,
      width: companyRight - x,
      align: 'left',
      runs: listCompanyRuns(heading, companyRight - x, style),
    },
    isBesideLogo ? 0 : logo.height + boxPadding,
  );

  return [
    {
      height: Math.max(logo.height, company.height, title.height),
      draw: (pen, height) => {
        if (logoUri) {
          pen.image({ path: logoUri, ...logo });
        }
        company.draw(pen, height);
        title.draw(pen, height);
      },
    },
    ...buildRowStrips([company.overflow, title.overflow]),
    {
      height: boxPadding + 3,
      draw: (pen, height) => pen.rule(0, height - 1, width, 0, inks.brand, 1.5),
    },
  ];
}

/** The ruled block for project, To and From. An empty box is left out. */
export function buildPartyStrips(
  { project, to, from, letterhead }: FormHeading,
  context: LayoutContext,
): Strip[] {
  const { t } = context.locale;
  const { faces } = context.style;
  const buildCell = (label: string, name = '', ...details: (string | undefined)[]): Run[] =>
    joinParts([name, ...details]).trim()
      ? [
          [label, faces.caption],
          [name, faces.strong],
          [joinParts(details, '\n'), faces.body],
        ]
      : [];
  const cells = [
    buildCell(
      t(msg`Project`),
      project.name,
      project.jobNumber && t(msg`Job ${{ jobNumber: project.jobNumber }}`),
      project.siteAddress,
    ),
    buildCell(t(msg`To`), to?.name, to?.role),
    from.trim()
      ? buildCell(t(msg`From`), from, letterhead.name)
      : buildCell(t(msg`From`), letterhead.name),
  ];
  return buildBoxRow(
    cells.filter(runs => runs.length > 0),
    context,
  );
}
