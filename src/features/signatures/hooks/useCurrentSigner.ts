import { msg } from '@lingui/core/macro';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  deriveLocale,
  getBaseLanguage,
  type BaseLanguage,
  type Locale,
} from '../../../domain/locale';
import { useLocale, useService } from '../../../hooks';
import { findSignerLanguage, signerLanguageStoreToken } from '../application/SignerLanguageStore';
import { getFirstSigner, type Signer } from '../domain/signers';
import { readPadForms, type PadSessions } from './padSessions';

const queryKey = ['signerLanguages'];

export interface CurrentSigner {
  signer: Signer;
  /** `undefined` until the remembered languages are read. */
  signerLocale: Locale | undefined;
  showSigner(signer: Signer): void;
  setName(name: string): void;
  selectLanguage(language: BaseLanguage): void;
  /** Stores the language under the signer's name, if the signer chose it. */
  rememberLanguage(): Promise<void>;
}

interface SignerState {
  signer: Signer;
  /** The name before any typing, so that correcting it does not switch the language. */
  initialName: string;
  chosenLanguage?: BaseLanguage;
}

const createSignerState = (signer: Signer): SignerState => ({ signer, initialName: signer.name });

/** Who is signing, in the language that they chose now or last time, or else the screens'. */
export function useCurrentSigner(
  sessions: PadSessions,
  firstSignatureId: string | undefined,
): CurrentSigner {
  const screenLocale = useLocale();
  const languageStore = useService(signerLanguageStoreToken);
  const cache = useQueryClient();
  const { data: entries = [], isPending } = useQuery({
    queryKey,
    queryFn: () => languageStore.listLanguages(),
  });
  const [state, setState] = useState(() =>
    createSignerState(getFirstSigner(readPadForms(sessions), firstSignatureId)),
  );

  const getLanguage = ({ signer, initialName, chosenLanguage }: SignerState): BaseLanguage =>
    chosenLanguage ??
    findSignerLanguage(entries, signer.name) ??
    findSignerLanguage(entries, initialName) ??
    getBaseLanguage(screenLocale.language);
  const language = getLanguage(state);
  const signerLocale = useMemo(
    () => deriveLocale(screenLocale, language),
    [language, screenLocale],
  );

  return {
    signer: state.signer,
    signerLocale: isPending ? undefined : signerLocale,
    showSigner: signer => {
      const nextState = createSignerState(signer);
      const { t } = deriveLocale(screenLocale, getLanguage(nextState));
      const { name } = signer;
      setState(nextState);
      AccessibilityInfo.announceForAccessibility(
        t(name ? msg`${name} to sign` : msg`Next person to sign`),
      );
    },
    setName: name => setState(current => ({ ...current, signer: { ...current.signer, name } })),
    selectLanguage: chosenLanguage => setState(current => ({ ...current, chosenLanguage })),
    rememberLanguage: async () => {
      if (state.chosenLanguage) {
        // The signature holds its own language, so a failed write costs one tap next time.
        const saved = await languageStore
          .saveLanguage(state.signer.name, state.chosenLanguage)
          .catch(() => entries);
        cache.setQueryData(queryKey, saved);
      }
    },
  };
}
