import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Cells, NumberField } from '../../../../components';
import { useLocale } from '../../../../hooks';

/** `namePrefix` is `data.` on a form, and blank for the company's defaults. */
export function MarkupFields({ namePrefix = '' }: { namePrefix?: string }): ReactElement {
  const { t } = useLocale();
  return (
    <Cells>
      <NumberField
        name={`${namePrefix}itemMarkupPct`}
        kind="percent"
        label={t(msg`Item markup %`)}
        className="grow basis-32"
      />
      <NumberField
        name={`${namePrefix}labourMarkupPct`}
        kind="percent"
        label={t(msg`Labour markup %`)}
        className="grow basis-32"
      />
    </Cells>
  );
}
