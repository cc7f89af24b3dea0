import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { catalogToken } from '../../../../application/sharedTokens';
import {
  Cells,
  ChoiceField,
  PickField,
  TextField,
  TitledGroup,
  Txt,
  type EditorSectionProps,
} from '../../../../components';
import { useLocale, useService } from '../../../../hooks';
import { formatFormReference } from '../domain/buildDailyReportBlocks';
import { noteFields, temperatureSymbols, weatherVocabulary } from '../domain/DailyReportData';
import { useSameDayForms } from '../hooks/useSameDayForms';
import { WeeklyHoursLink } from './WeeklyHoursLink';
import { WorkEntryList } from './WorkEntryList';
import { WorkerHoursList } from './WorkerHoursList';

const unitChoices = Object.entries(temperatureSymbols).map(([value, label]) => ({ value, label }));

function RelatedRecords(): ReactElement {
  const locale = useLocale();
  const catalog = useService(catalogToken);
  const { date, otherForms } = useSameDayForms();
  return (
    <>
      {otherForms.length > 0 && (
        <TitledGroup title={locale.t(msg`Other forms of this day`)}>
          {otherForms.map((reference, index) => (
            <Txt key={index}>
              {formatFormReference(reference, type => catalog.of(type), locale)}
            </Txt>
          ))}
        </TitledGroup>
      )}
      <WeeklyHoursLink date={date} />
    </>
  );
}

export function DailyReportSection({ Page }: EditorSectionProps): ReactElement {
  const { t } = useLocale();
  return (
    <Page>
      <TitledGroup title={t(msg`Site conditions`)}>
        <PickField
          name="data.weather"
          label={t(msg`Weather`)}
          options={weatherVocabulary.options}
          autoCapitalize="sentences"
          autoCorrect
        />
        <Cells>
          <TextField
            name="data.temperature"
            label={t(msg`Temperature`)}
            autoCorrect={false}
            className="grow basis-28"
          />
          <ChoiceField
            name="data.temperatureUnit"
            label={t(msg`Unit`)}
            spoken={t(msg`Temperature unit`)}
            choices={unitChoices}
            className="grow basis-28"
          />
        </Cells>
      </TitledGroup>
      <WorkerHoursList />
      <WorkEntryList />
      <TitledGroup title={t(msg`Notes`)}>
        {noteFields.map(({ name, label }) => (
          <TextField key={name} name={`data.${name}`} label={t(label)} multiline />
        ))}
      </TitledGroup>
      <RelatedRecords />
    </Page>
  );
}
