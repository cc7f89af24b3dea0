import { msg } from '@lingui/core/macro';
import type { CrewMember, Signature } from '../entities/Signature';
import { DomainError } from '../errors';
import { limits } from '../limits';
import { captureWording } from '../services/builtInText';
import { freezeDetails } from '../services/printedDetails';
import { crewRulesOf, normalizeName } from '../services/signing';
import type { FormCommand } from './FormCommand';
import { planChange, setSignatures } from './planChange';

/**
 * Finds the row that `signerName` signs: the selected one unless it names someone else, and
 * otherwise the signer's own, unsigned if possible.
 */
function findSignerRow(
  crew: CrewMember[],
  signatures: Signature[],
  signerName: string,
  selectedId: string | undefined,
): CrewMember | undefined {
  const namesakes = crew.filter(({ name }) => normalizeName(name) === normalizeName(signerName));
  const selected = crew.find(({ signatureId }) => signatureId === selectedId);
  if (selected && namesakes.includes(selected)) {
    return selected;
  }
  return (
    namesakes.find(({ signatureId }) => !signatures.some(({ id }) => id === signatureId)) ??
    (selected && !selected.name.trim() ? selected : namesakes[0])
  );
}

/** Fills the form's one slot, or the signer's row of a crew, which is added if there is none. */
export const addSignature =
  (signature: Signature, selectedId?: string): FormCommand =>
  opened => {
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
    const row = findSignerRow(crew, form.signatures, signature.signerName, selectedId);
    if (!row && crew.length >= limits.rows) {
      throw new DomainError(
        msg`A form can list up to ${{ maxRowCount: limits.rows }} people. Carry on in a new form.`,
      );
    }
    const member = { signatureId: signature.id, company: '', ...row, name: signature.signerName };
    const nextCrew = row ? crew.map(other => (other === row ? member : other)) : [...crew, member];
    return planChange(
      opened,
      setSignatures({ ...form, data: crewRules.write(form.data, nextCrew) }, [
        ...form.signatures.filter(({ id }) => id !== member.signatureId),
        { ...signature, id: member.signatureId },
      ]),
    );
  };
