import { msg } from '@lingui/core/macro';
import { useContext, type ReactNode } from 'react';
import {
  TickRow,
  useFieldValue,
  useFieldWriter,
  type RowFieldsProps,
} from '../../../../components';
import { useLocale } from '../../../../hooks';
import { PricingOptionsContext } from './PricingOptions';

export function NoTaxTick({ name, title }: Pick<RowFieldsProps, 'name' | 'title'>): ReactNode {
  const { t } = useLocale();
  const fieldName = `${name}.isUntaxed`;
  const isUntaxed = useFieldValue(fieldName) === true;
  const isOffered = useContext(PricingOptionsContext);
  const writeFields = useFieldWriter();

  return (
    (isOffered || isUntaxed) && (
      <TickRow
        label={t(msg`No tax`)}
        spoken={t(msg`${title} no tax`)}
        on={isUntaxed}
        onChange={value => writeFields({ [fieldName]: value })}
      />
    )
  );
}
