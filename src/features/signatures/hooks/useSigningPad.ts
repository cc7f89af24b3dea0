import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formSessionsToken } from '../../../application/sharedTokens';
import { useAttempt, useFormPrompts } from '../../../components';
import type { CrewMember } from '../../../domain/entities/Signature';
import { getBaseLanguage, type BaseLanguage } from '../../../domain/locale';
import type { Extent } from '../../../domain/Scene';
import { crewRulesOf } from '../../../domain/services/signing';
import { oneLine } from '../../../domain/services/text';
import { useLocale, useService } from '../../../hooks';
import { strokePath, type InkStroke } from '../../ink';
import { signFormToken } from '../application/SignFormUseCase';
import {
  emptyInk,
  fitInkToPad,
  isBlankInk,
  signatureScene,
  type PadInk,
} from '../domain/signatureInk';
import { findPerson, listWaitingPeople, unlistedSigner, type Signer } from '../domain/signers';
import { readPadForms, type PadSessions } from './padSessions';
import type { CurrentSigner } from './useCurrentSigner';
import { useDiscardGuard } from './useDiscardGuard';
import { usePadParts, type PadParts } from './usePadParts';

export interface SigningPadModel extends Omit<PadParts, 'resetSelection'> {
  isCrew: boolean;
  signer: Signer;
  /** Who signs after `signer`. */
  nextMember: CrewMember | undefined;
  setName(name: string): void;
  language: BaseLanguage;
  selectLanguage(language: BaseLanguage): void;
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
  /** Lets someone else sign before the current signer. */
  selectSigner(signer: Signer): void;
  cancelSigning(): void;
}

/** Call it under the signer's locale, so that its dialogs are in that language. */
export function useSigningPad(padSessions: PadSessions, current: CurrentSigner): SigningPadModel {
  const locale = useLocale();
  const { t } = locale;
  const { signer } = current;
  const language = getBaseLanguage(locale.language);
  const { resetSelection, ...padParts } = usePadParts(padSessions, signer);
  const selectedParts = padParts.parts.filter(({ isSelected }) => isSelected);
  const sessions = useService(formSessionsToken);
  const signForm = useService(signFormToken);
  const prompts = useFormPrompts();
  const { attempt, busy: isSaving } = useAttempt();
  // Its own attempt, so that Retry after a failed save does not sign a second time.
  const { attempt: attemptSave } = useAttempt();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [ink, setInk] = useState<PadInk<InkStroke>>(emptyInk);
  const hasInk = !isBlankInk(ink.strokes);
  const hasName = oneLine(signer.name) !== '';
  const { confirmDiscard, closePad } = useDiscardGuard(hasInk, isSaving);

  const listQueue = (excludedIds: string[]): CrewMember[] =>
    listWaitingPeople(readPadForms(padSessions), signer.signatureId, excludedIds);
  const nextMember = listQueue(skippedIds).find(
    ({ signatureId }) => signatureId !== signer.signatureId,
  );

  const showSigner = (nextSigner: Signer | undefined): void => {
    Keyboard.dismiss();
    if (nextSigner) {
      current.showSigner(nextSigner);
      setInk(emptyInk);
      resetSelection();
    } else {
      closePad();
    }
  };

  const saveAndContinue = (nextSigner?: Signer): Promise<void> =>
    attempt(t(msg`Could not save`), async () => {
      const input = {
        signerName: signer.name,
        language,
        ink: signatureScene(ink.strokes, ink.strokes.map(strokePath)),
      };
      if (await signForm.signTargets(selectedParts, input, prompts)) {
        await attemptSave(t(msg`Could not save`), () => sessions.saveChanges());
        await current.rememberLanguage();
        // Someone who deselected a part is not asked for it again in this round.
        const signedId = findPerson(readPadForms(padSessions), signer)?.signatureId;
        const excludedIds = signedId ? [...skippedIds, signedId] : skippedIds;
        setSkippedIds(excludedIds);
        showSigner(nextSigner ?? listQueue(excludedIds)[0]);
      }
    });

  const selectSigner = async (nextSigner: Signer | undefined): Promise<void> => {
    if (await confirmDiscard()) {
      showSigner(nextSigner);
    }
  };

  const skipSigner = async (): Promise<void> => {
    if (await confirmDiscard()) {
      setSkippedIds(signer.signatureId ? [...skippedIds, signer.signatureId] : skippedIds);
      showSigner(nextMember);
    }
  };

  return {
    ...padParts,
    isCrew: padParts.forms.every(({ definition }) => crewRulesOf(definition)),
    signer,
    nextMember,
    setName: current.setName,
    language,
    selectLanguage: current.selectLanguage,
    nameHint: hasName ? undefined : t(msg`First and last name`),
    nameError: hasInk && !hasName ? t(msg`Enter your name`) : undefined,
    ink,
    addStroke: (stroke, padSize) =>
      setInk(previous => ({ padSize, strokes: [...fitInkToPad(previous, padSize), stroke] })),
    clearInk: () => setInk(emptyInk),
    canSave: hasInk && hasName && selectedParts.length > 0,
    canSkip: signer.signatureId !== undefined || nextMember !== undefined,
    isSaving,
    saveSignature: () => saveAndContinue(),
    saveAndAddSigner: () => saveAndContinue(unlistedSigner),
    skipSigner,
    selectSigner,
    cancelSigning: () => selectSigner(undefined),
  };
}
