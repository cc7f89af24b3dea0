import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import {
  Cells,
  NumberField,
  PushButton,
  RowLead,
  RowList,
  SuggestionField,
  useEditorScope,
  useFieldValue,
  useFieldWriter,
  useRowList,
  type RowFieldsProps,
  type RowKind,
  type RowListControl,
} from '../../../../components';
import { formatNumericInput } from '../../../../domain/services/formatNumericInput';
import { normalizeName } from '../../../../domain/services/signing';
import { joinParts } from '../../../../domain/services/text';
import { useLocale } from '../../../../hooks';
import { createWorker, type DailyReportData, type WorkerHours } from '../domain/DailyReportData';
import { listMissingWorkers } from '../domain/sameDayForms';
import { copyFirstHours } from '../domain/workerHours';
import { useSameDayForms } from '../hooks/useSameDayForms';
import { HourTotalsPanel } from './HourTotalsPanel';

const listName = 'data.workers';

function WorkerFields({ name, title, rowNumber, removeButton }: RowFieldsProps): ReactElement {
  const { t } = useLocale();
  const { session } = useEditorScope();
  const isListed = (candidate: string): boolean =>
    (session.getState().form.data as DailyReportData).workers.some(
      (worker, index) =>
        index !== rowNumber - 1 && normalizeName(worker.name) === normalizeName(candidate),
    );
  return (
    <>
      <RowLead button={removeButton}>
        <SuggestionField
          category="crew"
          isExcluded={isListed}
          name={`${name}.name`}
          label={title}
          spoken={t(msg`Worker ${rowNumber} name`)}
          placeholder={t(msg`Name`)}
          autoCapitalize="words"
        />
      </RowLead>
      <Cells>
        <NumberField
          name={`${name}.regularHours`}
          kind="hours"
          label={t(msg`Regular hours`)}
          spoken={t(msg`Worker ${rowNumber} regular hours`)}
          className="grow basis-28"
        />
        <NumberField
          name={`${name}.overtimeHours`}
          kind="hours"
          label={t(msg`Overtime hours`)}
          spoken={t(msg`Worker ${rowNumber} overtime hours`)}
          className="grow basis-28"
        />
      </Cells>
    </>
  );
}

const workerRowKind: RowKind<WorkerHours> = {
  messages: {
    addLabel: msg`Add worker`,
    getTitle: rowNumber => msg`Worker ${rowNumber}`,
    getRemoveLabel: rowNumber => msg`Remove worker ${rowNumber}`,
    getRemoveQuestion: rowNumber => msg`Remove worker ${rowNumber}?`,
  },
  cells: ['name', 'regularHours', 'overtimeHours'],
  Fields: WorkerFields,
  blank: () => createWorker(),
  summary: ({ name, regularHours, overtimeHours }, { locale }) =>
    joinParts([
      name,
      formatNumericInput(regularHours, locale),
      formatNumericInput(overtimeHours, locale),
    ]),
};

function WorkerListButtons({ list }: { list: RowListControl<WorkerHours> }): ReactElement {
  const { t } = useLocale();
  const writeFields = useFieldWriter();
  const workers: WorkerHours[] = useFieldValue(listName);
  const { signerNames } = useSameDayForms();
  const filledWorkers = copyFirstHours(workers);
  return (
    <>
      {listMissingWorkers(workers, signerNames).length > 0 && (
        <PushButton
          label={t(msg`Add those who signed`)}
          icon={Users}
          look="tinted"
          className="max-w-full grow"
          onPress={() => list.addRows(listMissingWorkers(list.rows(), signerNames))}
        />
      )}
      {workers.length > 1 && (
        <PushButton
          label={t(msg`Same hours for the rest`)}
          icon={CopyCheck}
          look="tinted"
          className="max-w-full grow"
          disabled={equal(filledWorkers, workers)}
          onPress={() => writeFields({ [listName]: filledWorkers })}
        />
      )}
    </>
  );
}

function WorkerTotals(): ReactNode {
  const workers: WorkerHours[] = useFieldValue(listName);
  return workers.length > 0 && <HourTotalsPanel workers={workers} />;
}

export function WorkerHoursList(): ReactElement {
  const { t } = useLocale();
  const list = useRowList(listName, workerRowKind);
  return (
    <>
      <RowList title={t(msg`Workers`)} list={list}>
        <WorkerListButtons list={list} />
      </RowList>
      <WorkerTotals />
    </>
  );
}
