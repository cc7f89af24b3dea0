import { msg } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Cells, DateField, InlineLabel, TextField, Txt } from '../../../components';
import { formatFact } from '../../../domain/locale';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { RecipientFields, type RecipientFieldsProps } from './RecipientFields';

/** The project over two lines: Date and From, then To and the copies. One tap edits any of them. */
export const HeaderFields = memo(function HeaderFieldsView({
  project,
  printedTo,
}: RecipientFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const projectName = joinParts([project.name, project.jobNumber]);
  return (
    <View className="-my-1 gap-2">
      <Txt variant="label" tone="muted" className="px-1">
        {formatFact({ label: t(msg`Project`), value: projectName }, locale)}
      </Txt>
      <Cells>
        <DateField name="date" label={t(msg`Date`)} unlabelled className="grow basis-40" />
        <TextField
          name="from"
          label={t(msg`From`)}
          unlabelled
          leading={<InlineLabel text={t(msg`From`)} />}
          autoCapitalize="words"
          className="grow-[4] basis-40"
        />
      </Cells>
      <RecipientFields project={project} printedTo={printedTo} />
    </View>
  );
});
