import { useMemo, useState } from 'react';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { useLocale, useOpenedForm } from '../../../hooks';
import {
  buildPartView,
  listOfferedParts,
  type PartView,
  type SignerPart,
} from '../domain/signerParts';
import type { Signer } from '../domain/signers';
import { readPadForms, type PadSessions } from './padSessions';

export interface PadPart extends SignerPart, PartView {
  key: string;
  /** Whether Done signs it. */
  isSelected: boolean;
}

export interface PadParts {
  forms: OpenedForm[];
  /** Never empty. */
  parts: PadPart[];
  selectPart(key: string, isSelected: boolean): void;
  resetSelection(): void;
}

/** What `signer` is asked to sign. Each unsigned part starts selected. */
export function usePadParts(sessions: PadSessions, signer: Signer): PadParts {
  const locale = useLocale();
  const firstForm = useOpenedForm(sessions[0]);
  const lastForm = useOpenedForm(sessions[1] ?? sessions[0]);
  const forms = useMemo(() => [...new Set([firstForm, lastForm])], [firstForm, lastForm]);
  const [selection, setSelection] = useState<Record<string, boolean>>({});

  // Not derived from `forms`, so the list stays as it is while this signer's save completes.
  const offeredParts = useMemo(
    () => listOfferedParts(readPadForms(sessions), signer),
    [sessions, signer],
  );
  const parts = useMemo(
    () =>
      forms.flatMap(opened =>
        offeredParts
          .filter(({ formId }) => formId === opened.form.id)
          .map(part => {
            const key = part.sectionId ?? part.formId;
            const isSelected = offeredParts.length === 1 || (selection[key] ?? !part.isSigned);
            return { ...part, ...buildPartView(opened, part.sectionId, locale), key, isSelected };
          }),
      ),
    [forms, locale, offeredParts, selection],
  );

  return {
    forms,
    parts,
    selectPart: (key, isSelected) => setSelection(current => ({ ...current, [key]: isSelected })),
    resetSelection: () => setSelection({}),
  };
}
