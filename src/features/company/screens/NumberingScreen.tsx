import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { catalogToken } from '../../../application/sharedTokens';
import { Callout, Cells, EditPage, NumberField, TextField, TitledGroup } from '../../../components';
import { useService } from '../../../hooks';
import { useNumberingPage } from '../hooks/settingsPages';

export function NumberingScreen(): ReactElement {
  const catalog = useService(catalogToken);
  return (
    <EditPage title="Form numbers" plan={useNumberingPage()}>
      <Callout
        icon={Info}
        text="Raise a next number to carry on from a paper pad. You can lower it again until a form takes it. No number is used twice."
      />
      {catalog.all.map(({ type, name }) => (
        <TitledGroup key={type} title={name}>
          <Cells>
            <TextField
              name={`${type}.prefix`}
              label="Prefix"
              spoken={`${name} prefix`}
              autoCapitalize="characters"
              autoCorrect={false}
              limit={20}
              className="grow basis-28"
            />
            <NumberField
              name={`${type}.next`}
              kind="count"
              label="Next number"
              spoken={`${name} next number`}
              className="grow basis-28"
            />
          </Cells>
        </TitledGroup>
      ))}
    </EditPage>
  );
}
