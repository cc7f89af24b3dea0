import { msg } from '@lingui/core/macro';
import { useContext } from 'react';
import { useFieldArray } from 'react-hook-form';
import { clockToken, idGeneratorToken } from '../../../../application/sharedTokens';
import {
  ChangeHandlerContext,
  FocusContext,
  useAskUser,
  useEditorScope,
} from '../../../../components';
import { stampOf } from '../../../../domain/services/calendar';
import { shorten } from '../../../../domain/services/text';
import { useLocale, useService } from '../../../../hooks';
import { formatHazardNames, isBlankAddendum } from '../domain/addenda';
import type { Addendum, HazardData } from '../domain/HazardData';

const name = 'data.addenda';
const maxSummaryLength = 120;

export interface AddendaModel {
  /** `key` changes whenever an addendum's fields must be mounted afresh. */
  entries: (Pick<Addendum, 'id' | 'addedAt'> & { key: string })[];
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
  const handleChanges = useContext(ChangeHandlerContext);
  const { fields, append, update, remove } = useFieldArray<
    { data: HazardData },
    typeof name,
    'key'
  >({
    name,
    keyName: 'key',
  });

  const getAddenda = (): Addendum[] => (session.getState().form.data as HazardData).addenda;
  const isSigned = ({ id }: Addendum): boolean =>
    session.getState().form.signatures.some(({ sectionId }) => sectionId === id);

  return {
    // A nested field array cannot change its name, so the index is part of the key.
    entries: fields.map(({ key, id, addedAt }, index) => ({ key: `${key}/${index}`, id, addedAt })),

    addAddendum: () => {
      const addenda = getAddenda();
      const last = addenda.at(-1);
      // An unused one is replaced, so a double tap adds one.
      const replacesLast = last !== undefined && isBlankAddendum(last) && !isSigned(last);
      const index = replacesLast ? addenda.length - 1 : addenda.length;
      const addendum = { id: newId(), addedAt: stampOf(now()), hazards: [] };
      handleChanges({ [`${name}.${index}`]: addendum }, () => {
        if (replacesLast) {
          update(index, addendum);
        } else {
          append(addendum, { shouldFocus: false });
        }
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
        await handleChanges({ [name]: remaining }, () => remove(index));
      }
    },
  };
}
