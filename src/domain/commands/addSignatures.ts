import type { CrewMember, Signature } from '../entities/Signature';
import type { OpenedForm } from '../OpenedForm';
import { captureWording } from '../services/builtInText';
import { freezeDetails } from '../services/printedDetails';
import {
  crewRulesOf,
  getMemberSignatureId,
  listUnsignedMembers,
  normalizeName,
} from '../services/signing';
import { appendMember } from './crewCommands';
import type { FormCommand } from './FormCommand';
import { planChange, setSignatures } from './planChange';

/**
 * Finds the row that `signerName` signs: the selected one unless it names someone else, and
 * otherwise the signer's own, unsigned if possible.
 */
export function findSignerRow(
  { form, definition }: OpenedForm,
  signerName: string,
  selectedId: string | undefined,
): CrewMember | undefined {
  const crew = crewRulesOf(definition)?.read(form.data) ?? [];
  const namesakes = crew.filter(({ name }) => normalizeName(name) === normalizeName(signerName));
  const selected = crew.find(({ signatureId }) => signatureId === selectedId);
  if (selected && namesakes.includes(selected)) {
    return selected;
  }
  return (
    listUnsignedMembers(form, definition).find(member => namesakes.includes(member)) ??
    (selected && !selected.name.trim() ? selected : namesakes[0])
  );
}

/**
 * Fills the form's one slot, or the signer's row of a crew, which is added if there is none.
 * `signatures` are one person's, each for another part of the form.
 */
export const addSignatures =
  (signatures: Signature[], selectedId?: string): FormCommand =>
  opened => {
    const [signature] = signatures;
    if (!signature) {
      return { form: opened.form };
    }
    const form = {
      ...opened.form,
      frozen: opened.form.frozen ?? freezeDetails(opened, 'signed'),
      signedWording: captureWording(opened.form, opened.definition),
    };
    const crewRules = crewRulesOf(opened.definition);
    if (!crewRules) {
      return planChange(opened, setSignatures(form, [signature]));
    }
    const crew = crewRules.read(form.data);
    const row = findSignerRow(opened, signature.signerName, selectedId);
    const member = { signatureId: signature.id, company: '', ...row, name: signature.signerName };
    const nextCrew = row
      ? crew.map(other => (other === row ? member : other))
      : appendMember(crew, member);
    const added = signatures.map(each => ({
      ...each,
      id: getMemberSignatureId(member, each.sectionId),
    }));
    return planChange(
      opened,
      setSignatures({ ...form, data: crewRules.write(form.data, nextCrew) }, [
        ...form.signatures.filter(({ id }) => !added.some(each => each.id === id)),
        ...added,
      ]),
    );
  };
