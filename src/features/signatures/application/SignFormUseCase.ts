import { changeForm, type FormChangeDeps } from '../../../application/changeForm';
import { keepScene, type ImageDeps } from '../../../application/keepImage';
import { openForm, type FormOpenDeps } from '../../../application/openForm';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { Refusal } from '../../../domain/errors';
import { limits } from '../../../domain/limits';
import type { Scene } from '../../../domain/Scene';
import { stampOf } from '../../../domain/services/calendar';
import { withSignature } from '../../../domain/services/lifecycle';
import { crewRulesOf } from '../../../domain/services/signing';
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
    const crew = crewRulesOf(opened.definition)?.read(opened.form.data) ?? [];
    if (crew.length >= limits.rows && !crew.some(member => member.signatureId === signatureId)) {
      throw new Refusal(`A form can list up to ${limits.rows} people. Carry on in a new form.`);
    }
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
