import { msg } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Pill, PillGroup, TickRow, TitledGroup, type Choice } from '../../../components';
import { useLocale } from '../../../hooks';
import type { ExportScope } from '../domain/exportScope';
import type { ExportOptions } from '../hooks/useExportScreen';

interface ScopeGroupProps {
  scope: ExportScope;
  options: ExportOptions;
  onChange(change: Partial<ExportScope>): void;
}

interface TickListProps {
  choices: Choice[];
  values: string[];
  onChange(values: string[]): void;
}

const radio = { role: 'radio', className: 'grow' } as const;

function TickList({ choices, values, onChange }: TickListProps): ReactElement | null {
  if (choices.length === 0) {
    return null;
  }
  return (
    <View className="gap-1">
      {choices.map(({ value, label, detail }) => (
        <TickRow
          key={value}
          label={label}
          hint={detail}
          on={values.includes(value)}
          onChange={isTicked =>
            onChange(isTicked ? [...values, value] : values.filter(other => other !== value))
          }
        />
      ))}
    </View>
  );
}

export function TypeScopeGroup({
  scope,
  options: { definitions },
  onChange,
}: ScopeGroupProps): ReactElement {
  const { t } = useLocale();
  const { types } = scope;
  const tickedTypes = Array.isArray(types) ? types : undefined;
  const typeChoices = definitions
    .filter(({ isConfidential }) => !isConfidential)
    .map(({ type, name }) => ({ value: type, label: t(name) }));
  const confidentialChoices = definitions
    .filter(({ isConfidential }) => isConfidential)
    .map(({ type, name }) => ({
      value: type,
      label: t(name),
      detail: t(msg`Holds personal details, so it is left out unless you tick it.`),
    }));
  return (
    <TitledGroup title={t(msg`Types`)}>
      <PillGroup role="radiogroup" name={t(msg`Types`)}>
        <Pill
          {...radio}
          label={t(msg`All types`)}
          on={types === 'all'}
          onPress={() => onChange({ types: 'all' })}
        />
        <Pill
          {...radio}
          label={t(msg`Safety`)}
          on={types === 'safety'}
          onPress={() => onChange({ types: 'safety' })}
        />
        <Pill
          {...radio}
          label={t(msg`Choose types`)}
          on={tickedTypes !== undefined}
          onPress={() => onChange({ types: tickedTypes ?? [] })}
        />
      </PillGroup>
      {tickedTypes && (
        <TickList
          choices={typeChoices}
          values={tickedTypes}
          onChange={values => onChange({ types: values })}
        />
      )}
      <TickList
        choices={confidentialChoices}
        values={scope.confidentialTypes}
        onChange={confidentialTypes => onChange({ confidentialTypes })}
      />
    </TitledGroup>
  );
}

function ProjectChoices({ scope, options, onChange }: ScopeGroupProps): ReactElement {
  const { t } = useLocale();
  const tickedIds = scope.projectIds === 'all' ? undefined : scope.projectIds;
  return (
    <TitledGroup title={t(msg`Projects`)}>
      <PillGroup role="radiogroup" name={t(msg`Projects`)}>
        <Pill
          {...radio}
          label={t(msg`All projects`)}
          on={!tickedIds}
          onPress={() => onChange({ projectIds: 'all' })}
        />
        <Pill
          {...radio}
          label={t(msg`Choose projects`)}
          on={tickedIds !== undefined}
          onPress={() => onChange({ projectIds: tickedIds ?? [] })}
        />
      </PillGroup>
      {tickedIds && (
        <TickList
          choices={options.projects}
          values={tickedIds}
          onChange={projectIds => onChange({ projectIds })}
        />
      )}
    </TitledGroup>
  );
}

/** It can list hundreds of projects, and each step of an export renders the screen with new `options`. */
export const ProjectScopeGroup = memo(ProjectChoices, equal);
