import { msg, plural } from '@lingui/core/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../../components';
import { createTextResolver } from '../../../../domain/services/builtInText';
import { useLocale } from '../../../../hooks';
import type { ChecklistTemplate } from '../domain/ChecklistData';
import { checklistDefinition } from '../domain/checklistDefinition';

interface TemplateRowProps {
  template: ChecklistTemplate;
  onPress(template: ChecklistTemplate): void;
}

export function TemplateRow({ template, onPress }: TemplateRowProps): ReactElement {
  const { t, language } = useLocale();
  const checkCount = template.items.length;
  return (
    <LinkRow
      icon={ListChecks}
      label={createTextResolver(checklistDefinition, language)(template.name)}
      value={t(msg`${plural(checkCount, { one: '# check', other: '# checks' })}`)}
      onPress={() => onPress(template)}
    />
  );
}
