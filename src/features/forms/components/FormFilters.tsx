import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  BottomSheet,
  choicesOf,
  Pill,
  PillGroup,
  SearchBox,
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

function TypeFilterChip({ query, types, onChange }: FormFiltersProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = types.find(({ value }) => value === (query.type ?? ''));
  return (
    <>
      <Pill
        name="Form type"
        label={selected?.label ?? ''}
        trailingIcon={ChevronDown}
        on={query.type !== null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet open={isOpen} title="Filter by type" onClose={() => setIsOpen(false)}>
        <PillGroup name="Types" role="radiogroup">
          {types.map(type => (
            <Pill
              key={type.value}
              role="radio"
              label={type.label}
              on={type === selected}
              className="grow"
              onPress={() => {
                onChange({ type: type.value || null });
                setIsOpen(false);
              }}
            />
          ))}
        </PillGroup>
      </BottomSheet>
    </>
  );
}

/** The search box over one row of chips, which scrolls sideways where it does not fit. */
export function FormFilters({ query, types, onChange }: FormFiltersProps): ReactElement {
  return (
    <View className="w-full max-w-3xl gap-2 self-center pb-1">
      <View className="px-4">
        <SearchBox
          label="Search forms"
          placeholder="Search number, project or title"
          value={query.text}
          onChangeText={text => onChange({ text })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="group" aria-label="Filters" className="flex-row gap-2 px-4">
          <TypeFilterChip query={query} types={types} onChange={onChange} />
          {statuses.map(({ value, label }) => (
            <Pill
              key={value}
              role="checkbox"
              label={label}
              on={query.status === value}
              onPress={() => onChange({ status: query.status === value ? null : value })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
