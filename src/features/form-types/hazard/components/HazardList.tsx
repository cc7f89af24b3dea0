import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { RowList, useRowList } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { HazardPickList } from './HazardPickList';
import { createHazardRowKind } from './hazardRowKind';

const hazardRowKind = createHazardRowKind({
  addLabel: msg`Add hazard`,
  getTitle: rowNumber => msg`Hazard ${rowNumber}`,
  getRemoveLabel: rowNumber => msg`Remove hazard ${rowNumber}`,
  getRemoveQuestion: rowNumber => msg`Remove hazard ${rowNumber}?`,
  getHazardLabel: rowNumber => msg`Hazard ${rowNumber} description`,
  getRiskLabel: rowNumber => msg`Hazard ${rowNumber} risk`,
  getControlLabel: rowNumber => msg`Hazard ${rowNumber} control`,
});

export function HazardList(): ReactElement {
  const { t } = useLocale();
  const list = useRowList('data.hazards', hazardRowKind);
  return (
    <RowList title={t(msg`Hazards`)} list={list}>
      <HazardPickList list={list} />
    </RowList>
  );
}
