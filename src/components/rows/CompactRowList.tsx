import { msg } from '@lingui/core/macro';
import {
  useCallback,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { idGeneratorToken } from '../../application/sharedTokens';
import { useLocale, useService } from '../../hooks';
import { PushButton } from '../buttons';
import { TitledGroup } from '../cards';
import { FocusContext, NextFieldContext, useFocusRequest } from '../inputs/focusRequests';
import { RowSheet } from './AllRows';
import type { RowLineProps } from './rowTypes';
import { useMountedRowCount } from './useMountedRowCount';
import type { RowListControl } from './useRowList';
import { useRowSheet } from './useRowSheet';

/** Rows past this count are mounted only on request. */
const initialRowCount = 50;

interface CompactRowListProps<Row> {
  title: string;
  list: RowListControl<Row>;
  /** One row's line. The row kind's `Fields` appear only in the sheet that its label opens. */
  Line: ComponentType<RowLineProps>;
  /** Shown in the card, under the lines. */
  footer?: ReactNode;
  /** Buttons beside the Add button. */
  children?: ReactNode;
}

/** A card of one-line rows. The keyboard's Next key moves down a column. */
export function CompactRowList<Row>({
  title,
  list,
  Line,
  footer,
  children,
}: CompactRowListProps<Row>): ReactElement {
  const { t } = useLocale();
  const { name, keys, kind, rows } = list;
  const focus = useContext(FocusContext);
  const newId = useService(idGeneratorToken);
  const sheet = useRowSheet(list);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleKeys = isExpanded ? keys : keys.slice(0, initialRowCount);
  const mountedKeys = visibleKeys.slice(0, useMountedRowCount(visibleKeys.length));

  useFocusRequest([name], fieldName => {
    if (parseInt(fieldName.slice(name.length + 1), 10) >= initialRowCount) {
      setIsExpanded(true);
    }
  });

  const focusCellBelow = useCallback(
    (fieldName: string) => {
      const [index, cellName] = fieldName.slice(name.length + 1).split('.');
      const nextIndex = Number(index) + 1;
      if (nextIndex < rows().length) {
        focus.request(`${name}.${nextIndex}.${cellName}`);
      } else {
        Keyboard.dismiss();
      }
    },
    [focus, name, rows],
  );

  return (
    <TitledGroup title={title} bare>
      {keys.length > 0 && (
        <View className="gap-1.5 rounded-xl border border-border bg-card p-3">
          <NextFieldContext.Provider value={focusCellBelow}>
            {mountedKeys.map((key, index) => (
              <Line key={key} name={`${name}.${index}`} index={index} onEdit={sheet.openRow} />
            ))}
          </NextFieldContext.Provider>
          {visibleKeys.length < keys.length && (
            <PushButton
              name={t(msg`Show all`)}
              label={t(msg`Show all ${{ rowCount: keys.length }}`)}
              look="outline"
              onPress={() => setIsExpanded(true)}
            />
          )}
          {footer}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {children}
        <PushButton
          label={t(kind.messages.addLabel)}
          look="tinted"
          className="grow"
          onPress={() => sheet.addRow(kind.blank(newId))}
        />
      </View>
      <RowSheet list={list} rowKey={sheet.rowKey} onClose={sheet.closeRow} />
    </TitledGroup>
  );
}
