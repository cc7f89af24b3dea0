import { msg } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { formatFact } from '../../domain/locale';
import { shorten } from '../../domain/services/text';
import { useLocale } from '../../hooks';
import { PushButton } from '../buttons';
import { useIsSingleColumn } from '../fontScale';
import { Glyph } from '../Glyph';
import { TileList } from '../layout/TileList';
import { BottomSheet } from '../overlays/sheets';
import { Txt } from '../Txt';
import { RowInputs } from './RowInputs';
import type { RowListControl } from './useRowList';

interface RowSheetProps<Row> {
  list: RowListControl<Row>;
  rowKey: string | undefined;
  onClose(): void;
}

/** One row's inputs in a sheet, which closes if the row is removed. */
export function RowSheet<Row>({ list, rowKey, onClose }: RowSheetProps<Row>): ReactElement {
  const { t } = useLocale();
  const index = list.keys.indexOf(rowKey ?? '');
  const { messages, Fields } = list.kind;
  return (
    <BottomSheet
      open={index >= 0}
      title={index >= 0 ? t(messages.getTitle(index + 1)) : ''}
      onClose={onClose}
    >
      {index >= 0 && (
        <RowInputs
          key={rowKey}
          list={list.name}
          index={index}
          messages={messages}
          Fields={Fields}
          onRemove={list.removeRow}
        />
      )}
      <PushButton label={t(msg`Done`)} onPress={onClose} />
    </BottomSheet>
  );
}

/** A long list as one-line summaries, each opening its row. */
export function AllRows<Row>({ list }: { list: RowListControl<Row> }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [openKey, setOpenKey] = useState<string>();
  const isSingleColumn = useIsSingleColumn();
  const rows = list.rows();
  const line = (key: string, index: number): ReactElement => {
    const row = rows[index];
    const summary = (row && shorten(list.summarizeRow(row), 120)) || t(msg`Blank`);
    return (
      <Pressable
        role="button"
        aria-label={formatFact(
          { label: t(list.kind.messages.getTitle(index + 1)), value: summary },
          locale,
        )}
        onPress={() => setOpenKey(key)}
        className="min-h-12 flex-row items-center gap-3 rounded-xl border border-border bg-card p-3 active:opacity-70"
      >
        <View className="min-w-8 items-center rounded-lg bg-muted px-1.5 py-1">
          <Txt variant="label" tone="muted">
            {index + 1}
          </Txt>
        </View>
        <Txt numberOfLines={isSingleColumn ? 3 : 1} className="flex-1">
          {summary}
        </Txt>
        <Glyph icon={ChevronRight} colour="muted-foreground" />
      </Pressable>
    );
  };
  return (
    <>
      <TileList items={list.keys} keyOf={key => key} render={line} />
      <RowSheet list={list} rowKey={openKey} onClose={() => setOpenKey(undefined)} />
    </>
  );
}
