import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ActionBar, Cells, PressableCard, ScrollBody, Txt } from '../../../components';
import { fittingTypeNames, fittingTypes, type Fitting, type FittingType } from '../domain/Fitting';
import { formatDuctSize, type SizeLocale } from '../domain/lengths';
import { findOutlet } from '../domain/startFitting';
import { useSizeLocale } from '../hooks/useSizeLocale';
import { FittingTypeIcon } from './FittingTypeIcon';

function describeContinuation(previousFitting: Fitting, locale: SizeLocale): string {
  const outlet = findOutlet(previousFitting);
  const size = outlet && formatDuctSize(outlet.shape, outlet.widthIn, outlet.heightIn, locale);
  return locale.t(
    size ? msg`Continues from the ${size} outlet.` : msg`Starts with the same gauge.`,
  );
}

interface FittingTypeGridProps {
  /** Set for "Next piece". */
  previousFitting?: Fitting;
  onSelect(type: FittingType): void;
}

export function FittingTypeGrid({ previousFitting, onSelect }: FittingTypeGridProps): ReactElement {
  const locale = useSizeLocale();
  const { t } = locale;
  return (
    <>
      <ScrollBody>
        <Cells columnGap={12}>
          {fittingTypes.map(type => (
            <PressableCard
              key={type}
              aria-label={t(fittingTypeNames[type])}
              onPress={() => onSelect(type)}
              className="grow basis-2/5 items-center gap-2"
            >
              <FittingTypeIcon type={type} width={48} />
              <Txt variant="label" className="text-center">
                {t(fittingTypeNames[type])}
              </Txt>
            </PressableCard>
          ))}
        </Cells>
      </ScrollBody>
      {/* It lies where "Next piece" was, so that a double tap chooses no type. */}
      {previousFitting && (
        <ActionBar>
          <Txt variant="small" tone="muted" className="w-full py-3.5 text-center">
            {describeContinuation(previousFitting, locale)}
          </Txt>
        </ActionBar>
      )}
    </>
  );
}
