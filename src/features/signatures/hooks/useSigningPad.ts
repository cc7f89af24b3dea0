import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { OpenedForm } from '../../../application/openForm';
import { useAttempt } from '../../../components';
import type { Extent } from '../../../domain/Scene';
import { headingOf } from '../../../domain/services/presentation';
import { crewRulesOf, signingProgress } from '../../../domain/services/signing';
import { joinParts, oneLine, shorten } from '../../../domain/services/text';
import { useService } from '../../../hooks';
import { strokePath, type InkStroke } from '../../ink';
import { buildSignerQueue, createUnlistedSigner, type Signer } from '../domain/buildSignerQueue';
import {
  emptyInk,
  fitInkToPad,
  isBlankInk,
  signatureScene,
  type PadInk,
} from '../domain/signatureInk';
import { useDiscardGuard } from './useDiscardGuard';

const maxDetailCount = 2;
const maxDetailLength = 140;

export interface SigningPadModel {
  title: string;
  /** The form's number and date. */
  subtitle: string;
  /** What is being signed, such as the total or the topic. */
  details: string[];
  /** The signed count and the next name, one per line. Empty for a single signer. */
  progress: string;
  isCrew: boolean;
  signer: Signer;
  setName(name: string): void;
  /** Takes up the line that `nameError` will need, so the pad does not move between strokes. */
  nameHint: string | undefined;
  nameError: string | undefined;
  ink: PadInk<InkStroke>;
  addStroke(stroke: InkStroke, padSize: Extent): void;
  clearInk(): void;
  canSave: boolean;
  canSkip: boolean;
  isSaving: boolean;
  /** Saves, then moves to the next signer or closes the pad. */
  saveSignature(): void;
  /** Saves, then keeps the pad open for another unlisted signer. */
  saveAndAddSigner(): void;
  skipSigner(): void;
  /** Lets an unlisted signer sign before the current one. */
  addSigner(): void;
  cancelSigning(): void;
}

export function useSigningPad(
  opened: OpenedForm,
  firstSignatureId: string | undefined,
): SigningPadModel {
  const { form, definition } = opened;
  const heading = headingOf(form, definition, opened);
  const { newId } = useService('core');
  const signForm = useService('signForm');
  const { attempt, busy: isSaving } = useAttempt();
  const [[signer, ...waitingSigners], setQueue] = useState(() =>
    buildSignerQueue({ ...form, to: heading.to }, definition, { firstSignatureId, newId }),
  );
  const [ink, setInk] = useState<PadInk<InkStroke>>(emptyInk);
  const hasInk = !isBlankInk(ink.strokes);
  const hasName = oneLine(signer.name) !== '';
  const { confirmDiscard, closePad } = useDiscardGuard(hasInk, isSaving);

  const continueWith = ([nextSigner, ...rest]: Signer[]): void => {
    Keyboard.dismiss();
    if (nextSigner) {
      setQueue([nextSigner, ...rest]);
      setInk(emptyInk);
      AccessibilityInfo.announceForAccessibility(`${nextSigner.name || 'Next person'} to sign`);
    } else {
      closePad();
    }
  };

  const saveAndContinueWith = (signers: Signer[]): Promise<void> =>
    attempt('Could not save', async () => {
      await signForm.execute({
        formId: form.id,
        signatureId: signer.signatureId,
        signerName: signer.name,
        ink: signatureScene(ink.strokes, ink.strokes.map(strokePath)),
      });
      continueWith(signers);
    });

  const discardAndContinueWith = async (signers: Signer[]): Promise<void> => {
    if (await confirmDiscard()) {
      continueWith(signers);
    }
  };

  const details = heading.keyDetails
    .slice(0, maxDetailCount)
    .map(({ label, value }) => `${label}: ${shorten(value, maxDetailLength)}`);
  const nextName = shorten(waitingSigners[0]?.name ?? '', maxDetailLength);

  return {
    title: heading.name,
    subtitle: joinParts([heading.number, heading.date]),
    details,
    progress: joinParts([signingProgress(form, definition), nextName && `Next: ${nextName}`], '\n'),
    isCrew: crewRulesOf(definition) !== undefined,
    signer,
    setName: name => setQueue([{ ...signer, name }, ...waitingSigners]),
    nameHint: hasName ? undefined : 'First and last name',
    nameError: hasInk && !hasName ? 'Enter your name' : undefined,
    ink,
    addStroke: (stroke, padSize) =>
      setInk(current => ({ padSize, strokes: [...fitInkToPad(current, padSize), stroke] })),
    clearInk: () => setInk(emptyInk),
    canSave: hasInk && hasName,
    canSkip: signer.isListed || waitingSigners.length > 0,
    isSaving,
    saveSignature: () => saveAndContinueWith(waitingSigners),
    saveAndAddSigner: () => saveAndContinueWith([createUnlistedSigner(newId()), ...waitingSigners]),
    skipSigner: () => discardAndContinueWith(waitingSigners),
    addSigner: () =>
      discardAndContinueWith([createUnlistedSigner(newId()), signer, ...waitingSigners]),
    cancelSigning: () => discardAndContinueWith([]),
  };
}
