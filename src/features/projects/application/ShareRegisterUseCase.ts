import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { temporaryPath } from '../../../application/keptFiles';
import { createServiceToken } from '../../../application/ServiceToken';
import type { FormRow } from '../../../domain/entities/FormRow';
import { DomainError } from '../../../domain/errors';
import { deriveLocale, type Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { dayOf } from '../../../domain/services/calendar';
import { safeFileName } from '../../../domain/services/numbering';
import { joinParts } from '../../../domain/services/text';
import {
  buildRegisterEntry,
  buildUnreadableEntry,
  encodeRegister,
  type RegisterEntry,
} from '../domain/register';

/** Shares a project's forms as a CSV file, oldest first, in the language of its PDFs. */
export class ShareRegisterUseCase {
  constructor(
    private readonly deps: Pick<
      Core,
      | 'formStore'
      | 'projectStore'
      | 'companyStore'
      | 'catalog'
      | 'files'
      | 'shareSheet'
      | 'now'
      | 'newId'
      | 'locales'
    >,
  ) {}

  async execute(projectId: string): Promise<void> {
    const { formStore, projectStore, companyStore, files, shareSheet, now } = this.deps;
    const [project, company, allRows] = await Promise.all([
      projectStore.get(projectId),
      companyStore.get(),
      formStore.allRows(),
    ]);
    const today = dayOf(now());
    const screenLocale = await this.deps.locales.getScreenLocale();
    const language = project.language ?? company.language;
    const locale = language ? deriveLocale(screenLocale, language) : screenLocale;

    // Sequential, so that only one record of up to 1 MB is in memory at a time.
    const entries: RegisterEntry[] = [];
    for (const row of allRows.filter(other => other.projectId === projectId).reverse()) {
      entries.push(await this.readEntry(row, { project, company }, today, locale));
    }

    const path = temporaryPath(this.deps, 'csv');
    await files.writeText(path, encodeRegister(entries, locale));
    await shareSheet.share({
      path,
      name: safeFileName(
        joinParts([locale.t(msg`Register`), today, project.jobNumber, project.name], ' '),
        'csv',
      ),
      mimeType: 'text/csv',
    });
  }

  private async readEntry(
    row: FormRow,
    context: Pick<OpenedForm, 'project' | 'company'>,
    today: string,
    locale: Locale,
  ): Promise<RegisterEntry> {
    const definition = this.deps.catalog.of(row.type);
    try {
      const form = await this.deps.formStore.get(row.id);
      return buildRegisterEntry({ ...context, form, definition }, today, locale);
    } catch (error) {
      if (error instanceof DomainError) {
        return buildUnreadableEntry(row, definition, locale);
      }
      throw error;
    }
  }
}

export const shareRegisterToken = createServiceToken(
  'shareRegister',
  core => new ShareRegisterUseCase(core),
);
