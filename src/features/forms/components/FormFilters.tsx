import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Cells,
  choicesOf,
  Pill,
  PillGroup,
  SearchBox,
  SelectBox,
  type Choice,
} from '../../../components';
import { statusNames } from '../../../domain/entities/FieldForm';
import type { FormQuery } from '../domain/formSearch';

const statuses = choicesOf(statusNames);

interface FormFiltersProps {
  query: FormQuery;
  /** The first, with a blank value, stands for every type. */
  types: Choice[];
  onChange(change: Partial<FormQuery>): void;
}

export function FormFilters({ query, types, onChange }: FormFiltersProps): ReactElement {
  return (
    <View className="w-full max-w-3xl gap-3 self-center px-4 pb-1">
      <SearchBox
        label="Search forms"
        placeholder="Search number, project or title"
        value={query.text}
        onChangeText={text => onChange({ text })}
      />
      <Cells>
        <SelectBox
          label="Form type"
          unlabelled
          className="grow basis-32"
          choices={types}
          value={query.type ?? ''}
          onChange={type => onChange({ type: type || null })}
        />
        <PillGroup name="Status">
          {statuses.map(({ value, label }) => (
            <Pill
              key={value}
              role="checkbox"
              label={label}
              on={query.status === value}
              onPress={() => onChange({ status: query.status === value ? null : value })}
            />
          ))}
        </PillGroup>
      </Cells>
    </View>
  );
}
