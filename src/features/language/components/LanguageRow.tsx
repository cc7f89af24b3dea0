import { msg } from '@lingui/core/macro';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components';
import { languageNames } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';

/** The row on the Settings tab. */
export function LanguageRow(): ReactElement {
  const { t, language } = useLocale();
  const stack = useStack();
  return (
    <LinkRow
      icon={Languages}
      label={t(msg`Language`)}
      value={languageNames[language]}
      onPress={() => stack.navigate('Language')}
    />
  );
}
