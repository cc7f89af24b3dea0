import { msg } from '@lingui/core/macro';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks';
import { PushButton } from '../buttons';
import { TitledGroup } from '../cards';
import { NextFieldContext, useFocusRequest } from '../inputs/focusRequests';
import { FullSheet } from '../overlays/sheets';
import { AllRows, RowSheet } from './AllRows';
import { RowInputs } from './RowInputs';
import type { RowListControl } from './useRowList';

const inlineRows = 20;

interface RowListProps<Row> {
  title: string;
  list: RowListControl<Row>;
  /** Other ways to add rows, shown beside the Add button. */
  children?: ReactNode;
}

/** A section of rows. The last 20 are inline inputs, and a longer list also offers "Show all". */
export function RowList<Row>({ title, list, children }: RowListProps<Row>): ReactElement {
  const { t } = useLocale();
  const { name, keys, kind } = list;
  const firstInline = Math.max(0, keys.length - inlineRows);
  const [showingAll, setShowingAll] = useState(false);
  const [wantedKey, setWantedKey] = useState<string>();
  useFocusRequest([name], field => {
    const index = parseInt(field.slice(name.length + 1), 10);
    if (index < firstInline) {
      setWantedKey(keys[index]);
    }
  });

  return (
    <TitledGroup title={title} bare>
      {firstInline > 0 && (
        <PushButton
          name={t(msg`Show all`)}
          label={t(msg`Show all ${{ rowCount: keys.length }}`)}
          icon={List}
          look="outline"
          onPress={() => setShowingAll(true)}
        />
      )}
      <NextFieldContext.Provider value={list.moveOn}>
        {keys.slice(firstInline).map((key, offset) => (
          <RowInputs
            key={key}
            list={name}
            index={firstInline + offset}
            messages={kind.messages}
            Fields={kind.Fields}
            onRemove={list.removeRow}
            className="rounded-xl border border-border bg-card p-3"
          />
        ))}
      </NextFieldContext.Provider>
      <View className="flex-row flex-wrap gap-2">
        {children}
        <PushButton
          label={t(kind.messages.addLabel)}
          icon={Plus}
          look="tinted"
          className="max-w-full grow"
          onPress={list.addBlank}
        />
      </View>
      <FullSheet open={showingAll} title={title} onClose={() => setShowingAll(false)}>
        <AllRows list={list} />
      </FullSheet>
      <RowSheet list={list} rowKey={wantedKey} onClose={() => setWantedKey(undefined)} />
    </TitledGroup>
  );
}
