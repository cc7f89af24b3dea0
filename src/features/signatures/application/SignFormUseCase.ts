import { changeForm, type FormChangeDeps } from '../../../application/changeForm';
import { keepScene, type ImageDeps } from '../../../application/keepImage';
import { openForm, type FormOpenDeps } from '../../../application/openForm';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { Refusal } from '../../../domain/errors';
import type { Scene } from '../../../domain/Scene';
import { stampOf } from '../../../domain/services/calendar';
import { withSignature } from '../../../domain/services/lifecycle';
import { oneLine } from '../../../domain/services/text';

export interface Signing {
  formId: string;
  /** Which crew member signs. Without it, a crew form gains a latecomer. */
  signatureId?: string;
  signerName: string;
  ink: Scene;
}

/** Saves the ink as a PNG, and then the record that refers to it. */
export class SignFormUseCase {
  constructor(private readonly deps: FormOpenDeps & FormChangeDeps & ImageDeps) {}

  async execute({
    formId,
    signatureId = this.deps.newId(),
    signerName,
    ink,
  }: Signing): Promise<FieldForm> {
    const name = oneLine(signerName);
    if (!name || ink.paths.length === 0) {
      throw new Refusal('A signature needs a name and some ink.');
    }
    const opened = await openForm(this.deps, formId);
    const signature = {
      id: signatureId,
      role: opened.definition.signedBy.role,
      signerName: name,
      signedAt: stampOf(this.deps.now()),
      imageUri: await keepScene(this.deps, ink, ink.width, { format: 'png' }),
    };
    return changeForm(this.deps, formId, (latest, definition) =>
      withSignature(latest, signature, definition, opened),
    );
  }
}
