import { msg } from '@lingui/core/macro';
import dayjs from 'dayjs';
import { z } from 'zod';
import type { Core } from '../../../../application/Core';
import { createServiceToken } from '../../../../application/ServiceToken';
import { shareCsvToken, type ShareCsvUseCase } from '../../../../application/ShareCsvUseCase';
import type { FieldForm } from '../../../../domain/entities/FieldForm';
import { DomainError } from '../../../../domain/errors';
import type { Message } from '../../../../domain/locale';
import type { ValueStore } from '../../../../domain/repositories/ValueStore';
import { listFieldProblems } from '../../../../domain/services/problems';
import { buildHoursTable } from '../domain/buildHoursTable';
import { dailyReportTypeKey, type DailyReportData } from '../domain/DailyReportData';
import {
  getWeekStart,
  groupHours,
  listRepeatWarnings,
  listWeekDates,
  type WeeklyHours,
} from '../domain/weeklyHours';

const monday = 1;

/** Totals a week's Daily Reports by worker and project. Drafts count, and void reports do not. */
export class WeeklyHoursUseCase {
  private readonly firstWeekdayStore: ValueStore<number>;

  constructor(
    private readonly deps: Pick<
      Core,
      | 'sessions'
      | 'formStore'
      | 'projectStore'
      | 'companyStore'
      | 'catalog'
      | 'locales'
      | 'openValue'
    >,
    private readonly shareCsv: ShareCsvUseCase,
  ) {
    this.firstWeekdayStore = deps.openValue({
      key: 'firstWeekday',
      schema: z.int().min(0).max(6),
      blank: monday,
      disposable: true,
    });
  }

  /** Makes every week start on the weekday of `date`. */
  async saveWeekStart(date: string): Promise<void> {
    await this.firstWeekdayStore.update(() => dayjs(date).day());
  }

  /** Reads the week that contains `date`. */
  async readWeek(date: string): Promise<WeeklyHours> {
    await this.deps.sessions.saveChanges();
    const dates = listWeekDates(getWeekStart(date, await this.firstWeekdayStore.get()));
    const { reports, warnings } = await this.readReports(dates);
    const rows = groupHours(reports, await this.deps.projectStore.allRows());
    return {
      dates,
      rows,
      warnings: [...warnings, ...rows.flatMap(row => listRepeatWarnings(row, dates))],
    };
  }

  /** The CSV is in the language of the company's PDFs, or else in that of the screens. */
  async shareWeek(date: string): Promise<void> {
    const week = await this.readWeek(date);
    const { language } = await this.deps.companyStore.get();
    const locale = await this.deps.locales.getReportLocale(language);
    const [startDate = '', endDate = ''] = [week.dates[0], week.dates.at(-1)];
    const baseName = locale.t(msg`Hours ${startDate} to ${endDate}`);
    await this.shareCsv.execute(baseName, buildHoursTable(week, locale), locale);
  }

  private async readReports(
    dates: string[],
  ): Promise<{ reports: FieldForm<DailyReportData>[]; warnings: Message[] }> {
    const { formStore, catalog } = this.deps;
    const formRows = (await formStore.allRows()).filter(
      row => row.type === dailyReportTypeKey && !row.isVoid && dates.includes(row.date),
    );
    const reports: FieldForm<DailyReportData>[] = [];
    const warnings: Message[] = [];
    for (const { id, number } of formRows.reverse()) {
      try {
        const report = (await formStore.get(id)) as FieldForm<DailyReportData>;
        reports.push(report);
        if (listFieldProblems(report.data, catalog.of(report.type)).length > 0) {
          warnings.push(msg`${number} has hours that need correcting.`);
        }
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        warnings.push(msg`${number} could not be read, so its hours are missing.`);
      }
    }
    return { reports, warnings };
  }
}

export const weeklyHoursToken = createServiceToken(
  'weeklyHours',
  (core, resolve) => new WeeklyHoursUseCase(core, resolve(shareCsvToken)),
);
