import { msg } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import {
  Callout,
  Cells,
  EditPage,
  NumberField,
  Panel,
  TextField,
  TickRow,
  TitledGroup,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { useNumberingPage } from '../hooks/useNumberingPage';

export function NumberingScreen(): ReactElement {
  const { t } = useLocale();
  const model = useNumberingPage();
  return (
    <EditPage title={t(msg`Form numbers`)} plan={model.plan}>
      <Callout
        icon={Info}
        text={t(
          msg`Raise a next number to carry on from a paper pad. You can lower it again until a form takes it. No number is used twice.`,
        )}
      />
      <Panel>
        <TickRow
          label={t(msg`Number quotes and invoices separately`)}
          hint={t(msg`Otherwise they share the work orders’ numbers.`)}
          on={model.hasOwnSeries}
          onChange={model.setHasOwnSeries}
        />
      </Panel>
      {model.activeSeries.map(({ key, name }) => (
        <TitledGroup key={key} title={t(name)}>
          <Cells>
            <TextField
              name={`${key}.prefix`}
              label={t(msg`Prefix`)}
              spoken={t(msg`${{ formType: t(name) }} prefix`)}
              autoCapitalize="characters"
              autoCorrect={false}
              limit={20}
              className="grow basis-28"
            />
            <NumberField
              name={`${key}.next`}
              kind="count"
              label={t(msg`Next number`)}
              spoken={t(msg`${{ formType: t(name) }} next number`)}
              className="grow basis-28"
            />
          </Cells>
        </TitledGroup>
      ))}
    </EditPage>
  );
}
