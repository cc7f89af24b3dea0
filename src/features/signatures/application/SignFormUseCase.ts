import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { keepScene, type ImageDeps } from '../../../application/keepImage';
import { discardFiles, keptPath } from '../../../application/keptFiles';
import type { FormPrompts } from '../../../application/ports/FormPrompts';
import { refreshDraft, type ProjectFormsDeps } from '../../../application/readProjectForms';
import { requestJointChange, type SessionChange } from '../../../application/requestJointChange';
import { createServiceToken } from '../../../application/ServiceToken';
import { checkFields, checkReview } from '../../../application/sessions/formChecks';
import type { ChangePrompts } from '../../../application/sessions/FormSession';
import { addSignatures } from '../../../domain/commands/addSignatures';
import type { Signature } from '../../../domain/entities/Signature';
import { DomainError } from '../../../domain/errors';
import type { BaseLanguage } from '../../../domain/locale';
import type { Scene } from '../../../domain/Scene';
import { stampOf } from '../../../domain/services/calendar';
import { oneLine } from '../../../domain/services/text';

/** The main part of a form, or one of its sections. */
export interface SigningTarget {
  formId: string;
  sectionId?: string;
  /** The crew row that the pad shows. It is signed only if it is the signer's or has no name. */
  signatureId?: string;
}

export interface SignerInput {
  signerName: string;
  /** That of the pad. */
  language: BaseLanguage;
  ink: Scene;
}

type InkedTarget = SigningTarget & Pick<Signature, 'imageUri'>;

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

  /** `signTargets` for one target. */
  execute(signing: SigningTarget & SignerInput, prompts: ChangePrompts): Promise<boolean> {
    return this.signTargets([signing], signing, prompts);
  }

  /**
   * Writes a PNG for each target, then all their records in one transaction. Resolves false if the
   * user declines to replace a signature. If the save fails, the signatures stay in the sessions.
   */
  async signTargets(
    targets: SigningTarget[],
    input: SignerInput,
    prompts: ChangePrompts,
  ): Promise<boolean> {
    const { sessions, files } = this.deps;
    if (!oneLine(input.signerName) || input.ink.paths.length === 0) {
      throw new DomainError(msg`A signature needs a name and some ink.`);
    }
    const releaseCallbacks = targets.map(({ formId }) => sessions.retainSession(formId));
    try {
      const inkedTargets = await this.writeImages(targets, input.ink);
      const isSigned = await requestJointChange(
        await this.planSignings(inkedTargets, input),
        prompts,
      );
      const imagePaths = inkedTargets.map(({ imageUri }) => imageUri);
      await (isSigned ? sessions.flushChanges() : discardFiles(files, imagePaths));
      return isSigned;
    } finally {
      releaseCallbacks.forEach(releaseSession => releaseSession());
    }
  }

  /** Each target gets a file of its own, since a form's files are deleted with it. */
  private async writeImages(targets: SigningTarget[], ink: Scene): Promise<InkedTarget[]> {
    const capturedPath = await keepScene(this.deps, ink, ink.width, { format: 'png' });
    const inkedTargets = targets.map((target, index) => ({
      ...target,
      imageUri: index === 0 ? capturedPath : keptPath(this.deps, 'images', 'png'),
    }));
    for (const { imageUri } of inkedTargets.slice(1)) {
      await this.deps.files.copy(capturedPath, imageUri);
    }
    return inkedTargets;
  }

  private planSignings(
    targets: InkedTarget[],
    { signerName, language }: SignerInput,
  ): Promise<SessionChange[]> {
    const { sessions, newId, now } = this.deps;
    const signedAt = stampOf(now());
    const formIds = [...new Set(targets.map(({ formId }) => formId))];
    return Promise.all(
      formIds.map(async formId => {
        const session = await sessions.openSession(formId);
        const formTargets = targets.filter(target => target.formId === formId);
        const signatures = formTargets.map(({ imageUri, sectionId }): Signature => ({
          id: newId(),
          role: session.getState().definition.signedBy.role,
          signerName: oneLine(signerName),
          signedAt,
          language,
          imageUri,
          ...(sectionId && { sectionId }),
        }));
        return { session, command: addSignatures(signatures, formTargets[0]?.signatureId) };
      }),
    );
  }
}

export const signFormToken = createServiceToken('signForm', core => new SignFormUseCase(core));
