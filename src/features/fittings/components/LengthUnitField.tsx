import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Pill, PillGroup, useChoices } from '../../../components';
import { useLengthUnitSwitch } from '../hooks/useLengthUnitSwitch';
import { useSizeLocale } from '../hooks/useSizeLocale';

const unitLabels = { inches: msg`Inches`, millimetres: msg`Millimetres` };

export function LengthUnitField(): ReactElement {
  const { t, lengthUnit } = useSizeLocale();
  const switchUnit = useLengthUnitSwitch();
  const choices = useChoices(unitLabels);
  return (
    <PillGroup role="radiogroup" name={t(msg`Unit`)}>
      {choices.map(({ value, label }) => (
        <Pill
          key={value}
          role="radio"
          label={label}
          on={value === lengthUnit}
          className="grow"
          onPress={() => switchUnit(value)}
        />
      ))}
    </PillGroup>
  );
}
