import { msg } from '@lingui/core/macro';
import { formatFact } from '../../../domain/locale';
import type { Fact, SignatureBox } from '../../../domain/PdfBlock';
import { clampNumber } from '../../../domain/services/math';
import { formatReference, type FormHeading } from '../../../domain/services/presentation';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { joinParts, shorten } from '../../../domain/services/text';
import { textWidth } from '../../../domain/services/textWidth';
import { getColumnWidth, type BlockOf, type LayoutContext } from './LayoutContext';
import { gutter, inks } from './pageStyle';
import { addTitle, buildRowStrips, buildTextStrips, type TextColumn } from './rowStrips';
import { bindToNext, setGap, type Strip } from './Strip';

const maxBoxWidth = 280;
const maxColumnCount = 4;
const inkAspectRatio = 3;
const maxDetailLength = 120;

function formatSubject(heading: FormHeading, keyDetails: Fact[] = heading.keyDetails): string {
  const { locale, date } = heading;
  return joinParts([
    locale.t(msg`Signatures for ${{ reference: formatReference(heading) }} of ${date}`),
    ...keyDetails
      .slice(0, 2)
      .map(({ label, value }) =>
        formatFact({ label, value: shorten(value, maxDetailLength) }, locale),
      ),
  ]);
}

function buildSignatureRow(
  boxes: SignatureBox[],
  width: number,
  { style, locale }: LayoutContext,
): Strip[] {
  const { faces, linePadding } = style;
  const height = Math.min(style.signatureHeight, width / inkAspectRatio);
  const placedBoxes = boxes.map((box, index) => ({ ...box, x: index * (width + gutter) }));
  const ink: Strip = {
    height: height + 2 + linePadding,
    draw: pen =>
      placedBoxes.forEach(({ signed, isEmpty, x }) => {
        if (signed) {
          pen.image({ path: signed.imagePath, x, y: 0, width: height * inkAspectRatio, height });
        } else if (!isEmpty) {
          pen.text(locale.t(msg`Not signed`), x, height - 15, {
            ...faces.body,
            colour: inks.muted,
          });
        }
        pen.rule(x, height + 1, width, 0, inks.text);
      }),
  };
  const names = buildRowStrips(
    placedBoxes.map(({ x, name }) => ({ x, width, runs: [[name, faces.strong]] })),
  );
  const details = buildRowStrips(
    placedBoxes.flatMap(({ x, role, detail, signed }): TextColumn[] => {
      const description = joinParts([role, detail, signed?.languageNote]);
      const time = signed?.time ?? '';
      return textWidth(description + time, faces.small.size) + gutter <= width
        ? [
            { x, width, align: 'left', runs: [[description, faces.small]] },
            { x, width, align: 'right', runs: [[time, faces.small]] },
          ]
        : [
            {
              x,
              width,
              runs: [
                [description, faces.small],
                [time, faces.small],
              ],
            },
          ];
    }),
  );
  return setGap([...bindToNext([ink, ...names]), ...details], 2 * linePadding);
}

/** A page that starts with signatures, or continues them, says what was signed. */
export function buildSignatureStrips(
  { title, statement = '', keyDetails, boxes }: BlockOf<'signatures'>,
  context: LayoutContext,
  heading: FormHeading,
): Strip[] {
  const { width, style } = context;
  const statementStrips = buildTextStrips([statement, style.faces.body], width, style.linePadding);
  if (boxes.length === 0) {
    return statementStrips;
  }
  const columnCount = clampNumber(boxes.length, Math.ceil(width / maxBoxWidth), maxColumnCount);
  const rows = splitIntoChunks(columnCount, boxes).flatMap(row =>
    buildSignatureRow(row, getColumnWidth(width, columnCount), context),
  );
  const subject = buildTextStrips(
    [formatSubject(heading, keyDetails), style.faces.body],
    width,
    style.linePadding,
  );
  return [...bindToNext(statementStrips), ...addTitle(title, rows, context, [], subject)].map(
    strip => ({ repeat: subject, ...strip }),
  );
}
