import type { ReactElement } from 'react';
import { Cells, PressableCard, ScrollBody, Txt } from '../../../components';
import { useLocale } from '../../../hooks';
import { fittingTypeNames, fittingTypes, type FittingType } from '../domain/Fitting';
import { FittingTypeIcon } from './FittingTypeIcon';

export function FittingTypeGrid({ onSelect }: { onSelect(type: FittingType): void }): ReactElement {
  const { t } = useLocale();
  return (
    <ScrollBody>
      <Cells columnGap={12}>
        {fittingTypes.map(type => (
          <PressableCard
            key={type}
            aria-label={t(fittingTypeNames[type])}
            onPress={() => onSelect(type)}
            className="grow basis-2/5 items-center gap-2"
          >
            <FittingTypeIcon type={type} width={64} />
            <Txt variant="label" className="text-center">
              {t(fittingTypeNames[type])}
            </Txt>
          </PressableCard>
        ))}
      </Cells>
    </ScrollBody>
  );
}
