import { msg } from '@lingui/core/macro';
import { useContext } from 'react';
import { clockToken, idGeneratorToken } from '../../../../application/sharedTokens';
import {
  FocusContext,
  useAskUser,
  useDerivedFieldValue,
  useEditorScope,
  useFieldWriter,
} from '../../../../components';
import { stampOf } from '../../../../domain/services/calendar';
import { shorten } from '../../../../domain/services/text';
import { useLocale, useService } from '../../../../hooks';
import { formatHazardNames, isBlankAddendum } from '../domain/addenda';
import type { Addendum, HazardData } from '../domain/HazardData';

const name = 'data.addenda';
const maxSummaryLength = 120;

export interface AddendaModel {
  entries: Pick<Addendum, 'id' | 'addedAt'>[];
  addAddendum(): void;
  removeAddendum(index: number): void;
}

export function useAddenda(): AddendaModel {
  const { t } = useLocale();
  const ask = useAskUser();
  const scope = useEditorScope();
  const { session } = scope;
  const now = useService(clockToken);
  const newId = useService(idGeneratorToken);
  const focus = useContext(FocusContext);
  const writeFields = useFieldWriter();

  const getAddenda = (): Addendum[] => (session.getState().form.data as HazardData).addenda;
  const isSigned = ({ id }: Addendum): boolean =>
    session.getState().form.signatures.some(({ sectionId }) => sectionId === id);

  return {
    entries: useDerivedFieldValue([name], (addenda: Addendum[]) =>
      addenda.map(({ id, addedAt }) => ({ id, addedAt })),
    ),

    addAddendum: () => {
      const addenda = getAddenda();
      const last = addenda.at(-1);
      // An unused one is replaced, so a double tap adds one.
      const replacesLast = last !== undefined && isBlankAddendum(last) && !isSigned(last);
      const index = replacesLast ? addenda.length - 1 : addenda.length;
      const addendum = { id: newId(), addedAt: stampOf(now()), hazards: [] };
      writeFields({ [`${name}.${index}`]: addendum }, () => {
        // After the render, so that the section that it replaces does not take the request.
        requestAnimationFrame(() => focus.request(`${name}.${index}.addedAt`));
      });
    },

    removeAddendum: async index => {
      const addendum = getAddenda()[index];
      // The session asks about a signed one, and names its signers.
      const isConfirmed =
        addendum !== undefined &&
        (isBlankAddendum(addendum) ||
          isSigned(addendum) ||
          (await ask({
            title: t(msg`Remove addendum ${{ addendumNumber: index + 1 }}?`),
            message: shorten(formatHazardNames(addendum, scope), maxSummaryLength),
            yes: t(msg`Remove`),
            destructive: true,
          })));
      if (isConfirmed) {
        const remaining = getAddenda().filter(({ id }) => id !== addendum.id);
        await writeFields({ [name]: remaining });
      }
    },
  };
}
