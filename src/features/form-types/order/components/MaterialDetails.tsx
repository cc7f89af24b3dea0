import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Cells, MoreDetails, PickField, TitledGroup } from '../../../../components';
import { useLocale } from '../../../../hooks';
import { linerVocabulary, materialVocabulary } from '../domain/materials';

export function MaterialDetails(): ReactElement {
  const { t } = useLocale();
  return (
    <TitledGroup title={t(msg`Material and liner`)}>
      <MoreDetails
        names={['data.material', 'data.liner']}
        spoken={t(msg`More details of material and liner`)}
      >
        <Cells>
          <PickField
            name="data.material"
            label={t(msg`Material`)}
            placeholder={t(msg`Shop standard`)}
            options={materialVocabulary.options}
            className="grow basis-44"
          />
          <PickField
            name="data.liner"
            label={t(msg`Liner`)}
            placeholder={t(msg`None`)}
            options={linerVocabulary.options}
            className="grow basis-32"
          />
        </Cells>
      </MoreDetails>
    </TitledGroup>
  );
}
