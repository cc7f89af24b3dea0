import { msg, plural } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { EditPage, Panel, TextField, Txt } from '../../../../components';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import type { RouteProps } from '../../../../navigation';
import { groupByHeading, parseChecklistText } from '../domain/checklistText';
import { useChecklistEditor } from '../hooks/useChecklistEditor';

/** Its hint says how the text was read. */
function ChecklistTextField(): ReactElement {
  const { t } = useLocale();
  const items = parseChecklistText(useWatch({ name: 'text' }));
  const checkCount = items.length;
  const headingCount = groupByHeading(items).filter(({ heading }) => heading).length;
  const hint = joinParts([
    t(msg`${plural(checkCount, { one: '# check', other: '# checks' })}`),
    headingCount > 0 && t(msg`${plural(headingCount, { one: '# heading', other: '# headings' })}`),
  ]);
  return <TextField name="text" label={t(msg`Checks`)} hint={hint} multiline />;
}

export function ChecklistEditorScreen({ route }: RouteProps<'ChecklistEditor'>): ReactElement {
  const { t } = useLocale();
  return (
    <EditPage title={t(msg`Your checklist`)} plan={useChecklistEditor(route.params.templateId)}>
      <Panel>
        <TextField name="name" label={t(msg`Checklist name`)} limit={200} />
        <Txt variant="small" tone="muted">
          {t(msg`Type or paste one check a line. End a line with a colon to make it a heading.`)}
        </Txt>
        <ChecklistTextField />
      </Panel>
    </EditPage>
  );
}
