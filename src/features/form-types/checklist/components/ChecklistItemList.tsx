import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  CompactRowList,
  TextField,
  Txt,
  useEditorScope,
  useFieldValue,
  useRowList,
  useScrollOnFocusRequest,
  type RowFieldsProps,
  type RowKind,
  type RowLineProps,
} from '../../../../components';
import type { FormText } from '../../../../domain/entities/FormText';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { CheckLabelField, checkRowMessages } from '../../checks/CheckLabelField';
import { CheckLine } from '../../checks/CheckLine';
import { checkResultLabels } from '../../checks/domain/checkResults';
import { PassTheRestButton } from '../../checks/PassTheRestButton';
import { createChecklistItem, type ChecklistItem } from '../domain/ChecklistData';

const listName = 'data.items';

/** Shown over the first item of each group. */
function ItemHeading({ index }: { index: number }): ReactNode {
  const { t } = useLocale();
  const { resolveText } = useEditorScope();
  const heading: FormText = useFieldValue(`${listName}.${index}.heading`) ?? '';
  const previousHeading: FormText =
    useFieldValue(`${listName}.${Math.max(0, index - 1)}.heading`) ?? '';
  const startsGroup = index === 0 ? heading !== '' : !equal(heading, previousHeading);
  return (
    startsGroup && (
      <Txt
        role="heading"
        aria-level={3}
        variant="strong"
        className={index > 0 ? 'mt-2 border-t border-border pt-3' : ''}
      >
        {resolveText(heading) || t(msg`Other checks`)}
      </Txt>
    )
  );
}

/** Shown under a failed check, and under any other once it has a note. */
function InlineNote({ name, index }: Omit<RowLineProps, 'onEdit'>): ReactNode {
  const { t } = useLocale();
  const result = useFieldValue(`${name}.result`);
  const note = useFieldValue(`${name}.note`);
  const [isFocused, setIsFocused] = useState(false);
  return (
    (result === 'fail' || Boolean(note) || isFocused) && (
      <TextField
        name={`${name}.note`}
        label={t(msg`Check ${{ rowNumber: index + 1 }} note`)}
        unlabelled
        placeholder={t(msg`Note`)}
        // The list's Next key would ask for the note below, which is usually hidden.
        enterKeyHint="done"
        onSubmitEditing={Keyboard.dismiss}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    )
  );
}

const ItemLine = memo(function ItemLineView(props: RowLineProps): ReactElement {
  const { name, index } = props;
  return (
    <View ref={useScrollOnFocusRequest(`${name}.result`)} className="gap-1.5">
      <ItemHeading index={index} />
      <CheckLine {...props} />
      <InlineNote name={name} index={index} />
    </View>
  );
});

function ItemFields(props: RowFieldsProps): ReactElement {
  const { name, rowNumber } = props;
  const { t } = useLocale();
  return (
    <>
      <CheckLabelField {...props} />
      <TextField
        name={`${name}.note`}
        label={t(msg`Note`)}
        spoken={t(msg`Check ${rowNumber} note`)}
      />
    </>
  );
}

const itemRowKind: RowKind<ChecklistItem> = {
  messages: checkRowMessages,
  cells: ['label', 'note'],
  Fields: ItemFields,
  blank: () => createChecklistItem(),
  summary: ({ label, result, note }, { locale, resolveText }) =>
    joinParts([resolveText(label), result && locale.t(checkResultLabels[result]), note]),
};

export function ChecklistItemList(): ReactElement {
  const { t } = useLocale();
  const list = useRowList(listName, itemRowKind);
  const hint = (
    <Txt variant="small" tone="muted" className="pt-1">
      {t(msg`Tap a check to add a note, rename it or remove it.`)}
    </Txt>
  );
  return (
    <CompactRowList title={t(msg`Checks`)} list={list} Line={ItemLine} footer={hint}>
      {list.keys.length > 0 && <PassTheRestButton name={listName} />}
    </CompactRowList>
  );
}
