import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Panel, TextField, TitledGroup, type EditorSectionProps } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { ChecklistItemList } from './ChecklistItemList';
import { TemplateChooser } from './TemplateChooser';

export function ChecklistSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  return (
    <Page>
      <TitledGroup title={t(msg`Inspection`)}>
        <TemplateChooser />
        <TextField name="data.name" label={t(msg`Checklist name`)} />
        <TextField
          name="data.subject"
          label={t(msg`What was inspected`)}
          placeholder={t(msg`Unit number or area`)}
        />
      </TitledGroup>
      <ChecklistItemList />
      <Panel>
        <TextField name="data.remarks" label={t(msg`Remarks`)} multiline />
      </Panel>
    </Page>
  );
}
