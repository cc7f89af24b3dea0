import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  Labelled,
  Pill,
  PillGroup,
  useAttempt,
  useChoices,
  useEditorScope,
  useFieldValue,
  useFieldWriter,
} from '../../../../components';
import { useLocale, useService } from '../../../../hooks';
import { updateSeriesNumberToken } from '../application/UpdateSeriesNumberUseCase';
import { kindNames, type WorkOrderData, type WorkOrderKind } from '../domain/WorkOrderData';
import { applyKind } from '../domain/workOrderDefaults';

export function KindChoice(): ReactElement {
  const { t } = useLocale();
  const { session } = useEditorScope();
  const updateNumber = useService(updateSeriesNumberToken);
  const writeFields = useFieldWriter();
  const { attempt } = useAttempt();
  const choices = useChoices(kindNames);
  const currentKind: WorkOrderKind = useFieldValue('data.kind');

  const selectKind = async (kind: WorkOrderKind): Promise<void> => {
    const { form, company } = session.getState();
    const data = form.data as WorkOrderData;
    const changes = Object.entries(applyKind(data, kind, company))
      .filter(([key, value]) => value !== data[key as keyof WorkOrderData])
      .map(([key, value]) => [`data.${key}`, value]);
    if (kind !== data.kind && (await writeFields(Object.fromEntries(changes)))) {
      await attempt(t(msg`Could not save`), () => updateNumber.execute(session));
    }
  };

  return (
    <Labelled label={t(msg`Document`)}>
      <PillGroup role="radiogroup" name={t(msg`Document`)}>
        {choices.map(({ value, label }) => (
          <Pill
            key={value}
            role="radio"
            label={label}
            on={value === currentKind}
            className="grow"
            onPress={() => selectKind(value)}
          />
        ))}
      </PillGroup>
    </Labelled>
  );
}
