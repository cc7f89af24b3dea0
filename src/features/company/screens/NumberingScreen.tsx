import { msg } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { catalogToken } from '../../../application/sharedTokens';
import { Callout, Cells, EditPage, NumberField, TextField, TitledGroup } from '../../../components';
import { useLocale, useService } from '../../../hooks';
import { useNumberingPage } from '../hooks/settingsPages';

export function NumberingScreen(): ReactElement {
  const { t } = useLocale();
  const catalog = useService(catalogToken);
  return (
    <EditPage title={t(msg`Form numbers`)} plan={useNumberingPage()}>
      <Callout
        icon={Info}
        text={t(
          msg`Raise a next number to carry on from a paper pad. You can lower it again until a form takes it. No number is used twice.`,
        )}
      />
      {catalog.all.map(({ type, name }) => (
        <TitledGroup key={type} title={t(name)}>
          <Cells>
            <TextField
              name={`${type}.prefix`}
              label={t(msg`Prefix`)}
              spoken={t(msg`${{ formType: t(name) }} prefix`)}
              autoCapitalize="characters"
              autoCorrect={false}
              limit={20}
              className="grow basis-28"
            />
            <NumberField
              name={`${type}.next`}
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
