import { msg } from '@lingui/core/macro';
import { useFieldStore, useFieldWriter, useShowDialog } from '../../../components';
import type { LengthUnit } from '../../../domain/services/lengthUnits';
import { hasEnteredValues, type Fitting } from '../domain/Fitting';
import { convertSizes, keepNumbers } from '../domain/switchLengthUnit';
import { useSizeLocale } from './useSizeLocale';

const questions = {
  inches: {
    title: msg`Switch to inches?`,
    message: msg`Converting turns 254 mm into 10 inches. Keeping the numbers turns 10 mm into 10 inches.`,
  },
  millimetres: {
    title: msg`Switch to millimetres?`,
    message: msg`Converting turns 10 inches into 254 mm. Keeping the numbers turns 150 inches into 150 mm.`,
  },
};

/** Returns a function that sets the order's unit, after asking what becomes of its sizes. */
export function useLengthUnitSwitch(): (unit: LengthUnit) => Promise<void> {
  const locale = useSizeLocale();
  const { t } = locale;
  const { getValue } = useFieldStore();
  const writeFields = useFieldWriter();
  const showDialog = useShowDialog();

  const askForConversion = (unit: LengthUnit): Promise<typeof keepNumbers | undefined> =>
    showDialog<typeof keepNumbers>({
      title: t(questions[unit].title),
      message: t(questions[unit].message),
      buttons: [
        { label: t(msg`Convert the sizes`), answer: convertSizes },
        // It changes every part, so a double tap must not reach it.
        { label: t(msg`Keep the numbers`), answer: keepNumbers, destructive: true },
      ],
    });

  return async unit => {
    if (unit === locale.lengthUnit) {
      return;
    }
    const convertFitting = getValue<Fitting[]>('data.fittings').some(hasEnteredValues)
      ? await askForConversion(unit)
      : convertSizes;
    if (convertFitting) {
      await writeFields({
        'data.isMetric': unit === 'millimetres',
        'data.fittings': getValue<Fitting[]>('data.fittings').map(fitting =>
          convertFitting(fitting, unit, locale),
        ),
      });
    }
  };
}
