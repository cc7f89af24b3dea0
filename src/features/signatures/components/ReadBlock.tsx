import { msg } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Callout, DrawingView, Panel, StoredImage, TitledGroup, Txt } from '../../../components';
import type { Locale } from '../../../domain/locale';
import type {
  Fact,
  PdfBlock,
  PrintedFigure,
  TableCell,
  TableColumn,
} from '../../../domain/PdfBlock';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';

function FactLine({ label, value, isTotal }: Fact & { isTotal?: boolean }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Txt
        variant={isTotal ? 'title' : 'label'}
        tone={isTotal ? 'foreground' : 'muted'}
        className="shrink"
      >
        {label}
      </Txt>
      <Txt variant={isTotal ? 'title' : 'body'} className="shrink">
        {value}
      </Txt>
    </View>
  );
}

const renderFacts = (facts: Fact[]): ReactElement[] =>
  facts
    .filter(({ value }) => value.trim())
    .map((fact, index) => <FactLine key={index} {...fact} />);

/** A table would not fit across a phone, so each row lists its cells under their headings. */
function renderTableRow(
  columns: TableColumn[],
  cells: TableCell[],
  rowIndex: number,
): ReactElement {
  const facts = cells.map((cell, index) => ({
    label: columns[index]?.heading ?? '',
    value: typeof cell === 'string' ? cell : cell.text,
  }));
  return (
    <View key={rowIndex} className={rowIndex > 0 ? 'gap-1 border-t border-border pt-4' : 'gap-1'}>
      {renderFacts(facts)}
    </View>
  );
}

function FigureView({ image, drawing, heading, caption }: PrintedFigure): ReactElement {
  const [width, setWidth] = useState(0);
  const description = joinParts([heading, caption], '\n');
  return (
    <View className="gap-2" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {drawing && width > 0 && (
        <View className="overflow-hidden rounded-lg bg-paper">
          {image && <StoredImage path={image.path} name={heading} className="absolute inset-0" />}
          <DrawingView drawing={drawing} width={width} />
        </View>
      )}
      {description ? <Txt>{description}</Txt> : null}
    </View>
  );
}

function renderLines(block: PdfBlock, { t }: Locale): ReactElement[] {
  switch (block.kind) {
    case 'facts':
      return renderFacts(block.facts);
    case 'text':
      return block.text.trim() ? [<Txt key="text">{block.text.trim()}</Txt>] : [];
    case 'table':
      return block.rows.map((cells, index) => renderTableRow(block.columns, cells, index));
    case 'totals':
      return block.rows.map((row, index) => (
        <FactLine key={index} {...row} isTotal={index === block.rows.length - 1} />
      ));
    case 'checklist':
      return renderFacts(
        block.items.map(({ label, ticked }) => ({
          label,
          value: ticked ? t(msg`Yes`) : t(msg`No`),
        })),
      );
    case 'figures':
      return block.figures.map((figure, index) => <FigureView key={index} {...figure} />);
    case 'sketch':
      return block.drawing
        ? [<FigureView key="sketch" drawing={block.drawing} heading="" caption="" />]
        : [];
    case 'notice':
    case 'responseBox':
    case 'signatures':
      return [];
  }
}

/** One block of a PDF as a card. A block with nothing in it is left out, as on the PDF. */
export function ReadBlock({ block }: { block: PdfBlock }): ReactNode {
  const locale = useLocale();
  if (block.kind === 'notice') {
    return <Callout icon={Info} text={block.text} />;
  }
  const lines = renderLines(block, locale);
  if (lines.length === 0) {
    return null;
  }
  return 'title' in block && block.title ? (
    <TitledGroup title={block.title}>
      {'note' in block && (
        <Txt variant="small" tone="muted">
          {block.note}
        </Txt>
      )}
      {lines}
    </TitledGroup>
  ) : (
    <Panel>{lines}</Panel>
  );
}
