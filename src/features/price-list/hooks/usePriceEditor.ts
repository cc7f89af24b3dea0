import { msg } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { useAskUser, useAttempt, type EditPlan } from '../../../components';
import { useLocale, useService, type Loadable } from '../../../hooks';
import { useStack, type StackRoutes } from '../../../navigation';
import { editPriceListToken } from '../application/EditPriceListUseCase';
import { createPriceInputSchema, type PriceInput } from '../domain/priceInput';
import type { PriceFields } from '../domain/PriceList';
import { useListedPrices } from './priceListQueries';

interface PriceEditorModel {
  plan: Loadable<EditPlan<PriceInput, PriceFields>>;
  currency: string | undefined;
  deletePrice(id: string): void;
}

export function usePriceEditor({
  priceId,
  isLabour,
}: StackRoutes['PriceEditor']): PriceEditorModel {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const ask = useAskUser();
  const { attempt } = useAttempt();
  const editPriceList = useService(editPriceListToken);
  const { data: latestPrices, error, refetch } = useListedPrices();
  // As first loaded, so that a second tap on Save does not find the new price to be a duplicate.
  const [prices, setPrices] = useState(latestPrices);
  if (!prices && latestPrices) {
    setPrices(latestPrices);
  }

  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) {
      stack.goBack();
    }
  }, [isDeleted, stack]);

  const initial: PriceInput = prices?.entries.find(({ id }) => id === priceId) ?? {
    kind: isLabour ? 'labour' : 'item',
    description: '',
    rate: null,
    unit: '',
    code: '',
  };

  // Going back saves any typed changes, which must not bring a deleted price back.
  const save = async (fields: PriceFields): Promise<void> =>
    isDeleted ? undefined : editPriceList.savePrice({ id: priceId, fields });

  return {
    plan: {
      error,
      refetch,
      data: prices && {
        initial,
        schema: createPriceInputSchema(prices.entries, priceId, locale),
        save,
      },
    },
    currency: prices?.currency,
    deletePrice: async id => {
      const isConfirmed = await ask({
        title: t(msg`Delete this price?`),
        message: t(msg`Your forms keep the prices that are on them.`),
        yes: t(msg`Delete`),
        destructive: true,
      });
      if (isConfirmed) {
        await attempt(t(msg`Could not delete`), async () => {
          await editPriceList.deletePrice(id);
          setIsDeleted(true);
        });
      }
    },
  };
}
