import { I18nProvider } from '@lingui/react';
import { Trans, useLingui } from '@lingui/react/macro';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { getI18n } from '../../src/domain/locale';

function ItemPair({ leadingItems = 'a', lastItem = 'b' }) {
  const { t } = useLingui();
  return (
    <Text aria-label={t`${leadingItems} and ${lastItem}`}>
      <Trans>
        {leadingItems} and {lastItem}
      </Trans>
    </Text>
  );
}

test("both macros use the nearest provider's language", () => {
  render(
    <I18nProvider i18n={getI18n('es')}>
      <ItemPair />
      <I18nProvider i18n={getI18n('fr')}>
        <ItemPair />
      </I18nProvider>
    </I18nProvider>,
  );
  expect(screen.getByLabelText('a y b')).toHaveTextContent('a y b');
  expect(screen.getByLabelText('a et b')).toHaveTextContent('a et b');
});
