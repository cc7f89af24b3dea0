import { msg } from '@lingui/core/macro';
import type { Locale } from '../../../domain/locale';
import { clampNumber } from '../../../domain/services/math';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { joinParts } from '../../../domain/services/text';
import { textWidth } from '../../../domain/services/textWidth';
import { faces, inks } from './pageStyle';
import { rowStrips, titled, type Run } from './rowStrips';
import { spaced, type Strip } from './Strip';
import type { BlockOf } from './textBlocks';

const gutter = 10;
const maxTimeFontSize = 8;

/** A 12-hour time is set up to a point smaller, so that it takes one line of a narrow box. */
function buildTimeRun(time: string, width: number): Run {
  const fittingSize = Math.floor((10 * width) / textWidth(time, 1)) / 10;
  return [time, { ...faces.small, size: Math.min(maxTimeFontSize, fittingSize) }];
}

/** `subject` says what was signed, over a crew that runs on to another page. */
export function signatureStrips(
  { title, boxes }: BlockOf<'signatures'>,
  pageWidth: number,
  subject: string,
  locale: Locale,
): Strip[] {
  const columnCount = clampNumber(boxes.length, 2, 4);
  const width = (pageWidth - gutter * (columnCount - 1)) / columnCount;
  const height = columnCount > 2 ? 43 : 56;

  const rows = splitIntoChunks(columnCount, boxes).flatMap(row => {
    const placed = row.map((box, index) => ({ ...box, x: index * (width + gutter) }));
    const ink: Strip = {
      height,
      keepWithNext: true,
      draw: pen =>
        placed.forEach(({ signed, isEmpty, x }) => {
          if (signed) {
            pen.image({
              path: signed.imagePath,
              x,
              y: 0,
              width: (height - 2) * 3,
              height: height - 2,
            });
          } else if (!isEmpty) {
            pen.text(locale.t(msg`Not signed`), x, height - 17, {
              ...faces.body,
              colour: inks.muted,
            });
          }
          pen.rule(x, height, width, 0, inks.text);
        }),
    };
    const names = rowStrips(
      placed.map(({ x, name, role, detail, signed }) => ({
        x,
        width,
        runs: [
          [name, faces.strong],
          [joinParts([role, detail, signed?.languageNote]), faces.small],
          buildTimeRun(signed?.time ?? '', width),
        ],
      })),
      { padding: 3 },
    );
    return spaced([ink, ...names], 4);
  });
  return titled(
    title,
    pageWidth,
    rows,
    locale,
    [],
    rowStrips([{ x: 0, width: pageWidth, runs: [[subject, faces.body]] }], { padding: 3 }),
  );
}
