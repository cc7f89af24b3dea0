import { msg } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionBar,
  BlankSlate,
  Callout,
  DateBox,
  DetailHeading,
  GlyphButton,
  Panel,
  PushButton,
  ScreenFrame,
  ScrollBody,
  TitledGroup,
  Txt,
  WhenLoaded,
} from '../../../../components';
import { formatCalendarDate, formatDecimal, formatWeekday } from '../../../../domain/locale';
import { formatProjectName } from '../../../../domain/services/listing';
import { useLocale } from '../../../../hooks';
import type { RouteProps } from '../../../../navigation';
import { HourTotalsPanel } from '../components/HourTotalsPanel';
import { formatWorkerName } from '../domain/buildHoursTable';
import type { WeeklyHours, WeeklyHoursRow } from '../domain/weeklyHours';
import { sumHours } from '../domain/workerHours';
import { useWeeklyHoursScreen } from '../hooks/useWeeklyHoursScreen';

function WorkerLine({ row }: { row: WeeklyHoursRow }): ReactElement {
  const locale = useLocale();
  const { regular, overtime, total } = sumHours(row.entries);
  return (
    <View accessible>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Txt variant="strong" className="max-w-full">
          {formatWorkerName(row, locale)}
        </Txt>
        <Txt variant="strong">{locale.t(msg`${{ hours: formatDecimal(total, locale) }} h`)}</Txt>
      </View>
      <Txt variant="small" tone="muted">
        {formatProjectName(row.project, locale)}
      </Txt>
      <Txt variant="small" tone="muted">
        {locale.t(
          msg`${{ regularHours: formatDecimal(regular, locale) }} regular, ${{ overtimeHours: formatDecimal(overtime, locale) }} overtime`,
        )}
      </Txt>
    </View>
  );
}

interface WeekSummaryProps {
  week: WeeklyHours;
  onChangeStart(date: string): void;
}

function WeekSummary({
  week: { dates, rows, warnings },
  onChangeStart,
}: WeekSummaryProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const endDate = dates.at(-1) ?? '';
  return (
    <ScrollBody>
      <Panel>
        <DateBox
          label={t(msg`Week starting`)}
          hint={t(
            msg`To ${{ weekday: formatWeekday(endDate, locale) }}, ${{ date: formatCalendarDate(endDate, locale) }}, on all projects.`,
          )}
          value={dates[0] ?? null}
          onChange={date => date && onChangeStart(date)}
        />
      </Panel>
      {warnings.map((warning, index) => (
        <Callout key={index} icon={TriangleAlert} tint="caution" text={t(warning)} />
      ))}
      {rows.length > 0 ? (
        <TitledGroup title={t(msg`Workers`)} bare>
          <Panel>
            {rows.map(row => (
              <WorkerLine key={row.key} row={row} />
            ))}
          </Panel>
          <HourTotalsPanel workers={rows.flatMap(({ entries }) => entries)} />
        </TitledGroup>
      ) : (
        <BlankSlate
          icon={Clock}
          text={t(msg`No Daily Report has hours in this week. Choose another week.`)}
        />
      )}
    </ScrollBody>
  );
}

export function WeeklyHoursScreen({ route }: RouteProps<'WeeklyHours'>): ReactElement {
  const { t } = useLocale();
  const model = useWeeklyHoursScreen(route.params.date);
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Weekly hours`)} onBack={model.goBack} />
      <WhenLoaded source={model.week} errorTitle={t(msg`Could not open your forms`)}>
        {week => (
          <>
            <WeekSummary week={week} onChangeStart={model.changeWeekStart} />
            <ActionBar>
              <GlyphButton
                name={t(msg`Previous week`)}
                icon={ChevronLeft}
                look="tinted"
                onPress={() => model.moveByWeeks(-1)}
              />
              <PushButton
                label={t(msg`Share CSV`)}
                icon={FileSpreadsheet}
                className="flex-1"
                disabled={week.rows.length === 0}
                busy={model.isSharing}
                onPress={model.shareWeek}
              />
              <GlyphButton
                name={t(msg`Next week`)}
                icon={ChevronRight}
                look="tinted"
                onPress={() => model.moveByWeeks(1)}
              />
            </ActionBar>
          </>
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
