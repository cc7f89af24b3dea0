import { msg } from '@lingui/core/macro';
import { createContext, useEffect, type ReactElement } from 'react';
import { Txt } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { MarkupFields } from './MarkupFields';

/** True while "More details" is open. The lines then offer "No tax", and credits can be added. */
export const PricingOptionsContext = createContext(false);

interface PricingOptionsProps {
  onVisibilityChange(isVisible: boolean): void;
}

/** The part of "More details" that changes the totals. */
export function PricingOptions({ onVisibilityChange }: PricingOptionsProps): ReactElement {
  const { t } = useLocale();
  useEffect(() => {
    onVisibilityChange(true);
    return () => onVisibilityChange(false);
  }, [onVisibilityChange]);

  return (
    <>
      <MarkupFields namePrefix="data." />
      <Txt variant="small" tone="muted">
        {t(msg`Below, you can also mark a line “No tax” or add a credit.`)}
      </Txt>
    </>
  );
}
