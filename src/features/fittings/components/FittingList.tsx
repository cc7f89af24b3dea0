import { msg } from '@lingui/core/macro';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  FullSheet,
  GlyphButton,
  PushButton,
  TileList,
  TitledGroup,
  Txt,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { useFittingList } from '../hooks/useFittingList';
import { FittingEditor } from './FittingEditor';
import { FittingTile } from './FittingTile';
import { FittingTypeGrid } from './FittingTypeGrid';

const maxInlineCount = 20;

interface FittingListProps {
  /** The field name of the array of fittings, such as `data.fittings`. */
  name: string;
}

/** A section of the editor's scrolling page. Each fitting opens in a sheet that "Done" closes. */
export function FittingList({ name }: FittingListProps): ReactElement {
  const { t } = useLocale();
  const model = useFittingList(name);
  const { rowKeys, sheet } = model;
  const firstInlineIndex = Math.max(0, rowKeys.length - maxInlineCount);
  const renderTile = (rowKey: string, index: number): ReactElement => (
    <FittingTile
      key={rowKey}
      name={`${name}.${index}`}
      index={index}
      onEdit={model.editFitting}
      onDuplicate={model.duplicateFitting}
      onRemove={model.removeFitting}
    />
  );
  const nextPieceButton = (
    <PushButton
      label={t(msg`Next piece`)}
      icon={ArrowRight}
      look="tinted"
      className="grow"
      onPress={model.showNextPieceGrid}
    />
  );

  return (
    <TitledGroup title={t(msg`Fittings`)} bare>
      {rowKeys.length === 0 && (
        <Txt variant="small" tone="muted" className="px-1 pb-1">
          {t(
            msg`Pick a fitting and type its sizes. The shop gets a dimensioned drawing of each one.`,
          )}
        </Txt>
      )}
      {firstInlineIndex > 0 && (
        <PushButton
          name={t(msg`Show all`)}
          label={t(msg`Show all ${{ rowCount: rowKeys.length }}`)}
          icon={List}
          look="outline"
          onPress={model.showAllFittings}
        />
      )}
      {rowKeys
        .slice(firstInlineIndex)
        .map((rowKey, offset) => renderTile(rowKey, firstInlineIndex + offset))}
      <View className="flex-row flex-wrap gap-2">
        <PushButton
          label={t(msg`Add fitting`)}
          icon={Plus}
          look="tinted"
          className="grow"
          onPress={model.showTypeGrid}
        />
        {rowKeys.length > 0 && !sheet && nextPieceButton}
      </View>
      {rowKeys.length > 0 && (
        <PushButton
          label={t(msg`Share piece list as CSV`)}
          icon={Sheet}
          look="link"
          onPress={model.sharePieceList}
        />
      )}
      <FullSheet
        open={sheet !== undefined}
        title={model.sheetTitle}
        onClose={model.closeSheet}
        trailing={
          sheet?.kind === 'editor' && (
            <GlyphButton
              name={t(msg`Done`)}
              icon={Check}
              look="primary"
              onPress={model.closeSheet}
            />
          )
        }
      >
        {sheet?.kind === 'typeGrid' && (
          <FittingTypeGrid previousFitting={sheet.previousFitting} onSelect={model.addFitting} />
        )}
        {sheet?.kind === 'allFittings' && (
          <TileList items={rowKeys} keyOf={rowKey => rowKey} render={renderTile} />
        )}
        {sheet?.kind === 'editor' && (
          <FittingEditor
            name={`${name}.${sheet.index}`}
            isNew={sheet.isNew}
            footer={nextPieceButton}
          />
        )}
      </FullSheet>
    </TitledGroup>
  );
}
