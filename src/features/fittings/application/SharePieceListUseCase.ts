import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import type { FormPrompts } from '../../../application/ports/FormPrompts';
import { createServiceToken } from '../../../application/ServiceToken';
import { checkFields, checkReview } from '../../../application/sessions/formChecks';
import { shareCsvToken, type ShareCsvUseCase } from '../../../application/ShareCsvUseCase';
import { DomainError } from '../../../domain/errors';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { createTextResolver } from '../../../domain/services/builtInText';
import { revisedNumber } from '../../../domain/services/numbering';
import { computeRevision } from '../../../domain/services/revisions';
import type { FittingOrder } from '../domain/FittingOrder';
import { buildPieceListCsv } from '../domain/takeoff/pieceListCsv';

/** Shares an order's piece list as a CSV file, after the same checks as its PDF. */
export class SharePieceListUseCase {
  constructor(
    private readonly deps: Pick<Core, 'sessions' | 'locales'>,
    private readonly shareCsv: ShareCsvUseCase,
  ) {}

  execute(formId: string, prompts: FormPrompts): Promise<void> {
    return this.deps.sessions.runInSession(formId, async session => {
      if (session.getState().form.voidedOn) {
        throw new DomainError(msg`This order is void, so it has no pieces to make.`);
      }
      if (checkFields(session, prompts) && (await checkReview(session, prompts, 'send'))) {
        await this.deps.sessions.saveChanges();
        await this.shareFile(session.getState());
      }
    });
  }

  private async shareFile(opened: OpenedForm): Promise<void> {
    const { form, definition } = opened;
    const locale = await this.deps.locales.getDocumentLocale(opened);
    const resolveText = createTextResolver(definition, locale.language, form.signedWording);
    const number = revisedNumber({ ...form, revision: computeRevision(opened) });
    const rows = buildPieceListCsv(form.data as FittingOrder, { locale, resolveText });
    await this.shareCsv.execute(`${number} ${locale.t(msg`Piece list`)}`, rows, locale);
  }
}

export const sharePieceListToken = createServiceToken(
  'sharePieceList',
  (core, resolve) => new SharePieceListUseCase(core, resolve(shareCsvToken)),
);
