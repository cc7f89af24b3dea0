import { render, screen } from '@testing-library/react-native';
import samples from '../../../../../test/cases/scripts.json';
import { testLocale } from '../../../../../test/standIns/testLocale';
import { DrawingView } from '../../../../components/DrawingView';
import { textWidth } from '../../../../domain/services/textWidth';
import { PagePen } from '../../domain/PagePen';
import { pageStyles } from '../../domain/pageStyle';
import { buildTextStrips } from '../../domain/rowStrips';
import { drawStrips } from '../../domain/Strip';
import { buildChecklistStrips } from '../../domain/textBlocks';

const width = 500;
const style = pageStyles.regular;

function drawRows(rows) {
  const page = { width, height: 100, paths: [], labels: [], images: [] };
  drawStrips(new PagePen(page, 0, 0), rows);
  return page;
}

const drawParagraph = text => drawRows(buildTextStrips([text, style.faces.body], width));

test('a right-to-left paragraph is right-aligned', () => {
  const [{ x, text, size }] = drawParagraph(samples.hebrew).labels;
  expect(x + textWidth(text, size)).toBeCloseTo(width, 1);
});

test('a right-to-left checklist label stays beside its checkbox', () => {
  const [hebrewX, englishX] = ['קסדה', 'Hard hat'].map(
    label =>
      drawRows(
        buildChecklistStrips(
          { title: '', items: [{ label, ticked: true }] },
          { width, style, locale: testLocale },
        ),
      ).labels[0].x,
  );
  expect(hebrewX).toBe(englishX);
});

test.each([
  [samples.hebrew, { writingDirection: 'rtl', textAlign: 'right' }],
  [`Ask ${samples.arabicName}`, { writingDirection: 'ltr', textAlign: 'left' }],
])('draws "%s" with %j', (text, expectedStyle) => {
  render(<DrawingView drawing={drawParagraph(text)} width={width} />);
  expect(screen.getByText(text)).toHaveStyle(expectedStyle);
});
