import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { ScrollBody, Txt } from '../../../components';
import { fittingTypeNames, fittingTypes, type FittingType } from '../domain/Fitting';
import { FittingTypeIcon } from './FittingTypeIcon';

export function FittingTypeGrid({ onSelect }: { onSelect(type: FittingType): void }): ReactElement {
  return (
    <ScrollBody className="flex-row flex-wrap gap-3 p-4">
      {fittingTypes.map(type => (
        <Pressable
          key={type}
          role="button"
          aria-label={fittingTypeNames[type]}
          onPress={() => onSelect(type)}
          className="min-w-[40%] grow basis-32 items-center gap-2 rounded-2xl border border-border bg-card px-2 py-4 active:opacity-70"
        >
          <FittingTypeIcon type={type} width={64} />
          <Txt variant="label" className="text-center">
            {fittingTypeNames[type]}
          </Txt>
        </Pressable>
      ))}
    </ScrollBody>
  );
}
