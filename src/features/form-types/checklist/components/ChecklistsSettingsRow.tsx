import { msg } from '@lingui/core/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../../components';
import { shorten } from '../../../../domain/services/text';
import { useCompany, useLocale } from '../../../../hooks';
import { useStack } from '../../../../navigation';

const maxSummaryLength = 80;

export function ChecklistsSettingsRow(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const names = useCompany().data?.checklists.map(({ name }) => name) ?? [];
  return (
    <LinkRow
      icon={ListChecks}
      label={t(msg`Checklists`)}
      value={shorten(names.join(', '), maxSummaryLength) || t(msg`Make your own`)}
      onPress={() => stack.navigate('Checklists')}
    />
  );
}
