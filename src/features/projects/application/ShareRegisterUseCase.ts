import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { createServiceToken } from '../../../application/ServiceToken';
import { shareCsvToken, type ShareCsvUseCase } from '../../../application/ShareCsvUseCase';
import type { FormRow } from '../../../domain/entities/FormRow';
import { ignoreDomainError } from '../../../domain/errors';
import type { Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { dayOf } from '../../../domain/services/calendar';
import {
  buildRegisterEntry,
  buildRegisterTable,
  buildUnreadableEntry,
  type RegisterEntry,
} from '../../../domain/services/register';
import { joinParts } from '../../../domain/services/text';

/** Shares a project's forms as a CSV file, oldest first, in the language of its PDFs. */
export class ShareRegisterUseCase {
  constructor(
    private readonly deps: Pick<
      Core,
      'formStore' | 'projectStore' | 'companyStore' | 'catalog' | 'now' | 'locales' | 'sessions'
    >,
    private readonly shareCsv: ShareCsvUseCase,
  ) {}

  async execute(projectId: string): Promise<void> {
    const { formStore, projectStore, companyStore, now } = this.deps;
    await this.deps.sessions.saveChanges();
    const [project, company, allRows] = await Promise.all([
      projectStore.get(projectId),
      companyStore.get(),
      formStore.allRows(),
    ]);
    const today = dayOf(now());
    const locale = await this.deps.locales.getReportLocale(project.language ?? company.language);

    // Sequential, so that only one record of up to 1 MB is in memory at a time.
    const entries: RegisterEntry[] = [];
    for (const row of allRows.filter(other => other.projectId === projectId).reverse()) {
      entries.push(await this.readEntry(row, { project, company }, today, locale));
    }

    await this.shareCsv.execute(
      joinParts([locale.t(msg`Register`), today, project.jobNumber, project.name], ' '),
      buildRegisterTable(entries, locale),
      locale,
    );
  }

  private async readEntry(
    row: FormRow,
    context: Pick<OpenedForm, 'project' | 'company'>,
    today: string,
    locale: Locale,
  ): Promise<RegisterEntry> {
    const definition = this.deps.catalog.of(row.type);
    const form = await this.deps.formStore.get(row.id).catch(ignoreDomainError);
    return form
      ? buildRegisterEntry({ ...context, form, definition }, today, locale)
      : buildUnreadableEntry(row, definition, locale);
  }
}

export const shareRegisterToken = createServiceToken(
  'shareRegister',
  (core, resolve) => new ShareRegisterUseCase(core, resolve(shareCsvToken)),
);
