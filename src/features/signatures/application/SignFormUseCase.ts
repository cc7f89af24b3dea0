import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { keepScene, type ImageDeps } from '../../../application/keepImage';
import { discardFiles } from '../../../application/keptFiles';
import type { FormPrompts } from '../../../application/ports/FormPrompts';
import { refreshDraft, type ProjectFormsDeps } from '../../../application/readProjectForms';
import { createServiceToken } from '../../../application/ServiceToken';
import { checkFields, checkReview } from '../../../application/sessions/formChecks';
import type { ChangePrompts } from '../../../application/sessions/FormSession';
import { addSignature } from '../../../domain/commands/addSignature';
import { DomainError } from '../../../domain/errors';
import type { BaseLanguage } from '../../../domain/locale';
import type { Scene } from '../../../domain/Scene';
import { stampOf } from '../../../domain/services/calendar';
import { oneLine } from '../../../domain/services/text';

export interface Signing {
  formId: string;
  /** The crew row that the pad shows. It is signed only if it is `signerName`'s or has no name. */
  signatureId?: string;
  signerName: string;
  /** That of the pad. */
  language: BaseLanguage;
  ink: Scene;
}

export class SignFormUseCase {
  constructor(
    private readonly deps: ImageDeps & ProjectFormsDeps & Pick<Core, 'sessions' | 'now'>,
  ) {}

  /** Saves and reviews the form, and resolves whether the pad may open. */
  async checkForm(formId: string, prompts: FormPrompts): Promise<boolean> {
    await this.deps.sessions.saveChanges();
    return this.deps.sessions.runInIdleSession(formId, async session => {
      await refreshDraft(this.deps, session);
      return checkFields(session, prompts) && checkReview(session, prompts, 'sign');
    });
  }

  /**
   * Writes the ink as a PNG, then the record that refers to it. Resolves false if the user declines
   * to replace a signature. If the record cannot be saved, the signature stays in the session.
   */
  async execute(
    { formId, signatureId, signerName, language, ink }: Signing,
    prompts: ChangePrompts,
  ): Promise<boolean> {
    const { sessions, files, newId, now } = this.deps;
    const name = oneLine(signerName);
    if (!name || ink.paths.length === 0) {
      throw new DomainError(msg`A signature needs a name and some ink.`);
    }
    return sessions.runInSession(formId, async session => {
      const signature = {
        id: newId(),
        role: session.getState().definition.signedBy.role,
        signerName: name,
        signedAt: stampOf(now()),
        language,
        imageUri: await keepScene(this.deps, ink, ink.width, { format: 'png' }),
      };
      const isSigned = await session.requestChange(addSignature(signature, signatureId), prompts);
      await (isSigned ? sessions.flushChanges() : discardFiles(files, [signature.imageUri]));
      return isSigned;
    });
  }
}

export const signFormToken = createServiceToken('signForm', core => new SignFormUseCase(core));
