import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  choicesOf,
  MenuSheet,
  Pill,
  SearchBox,
  useIsSingleColumn,
  type Choice,
} from '../../../components';
import { statusNames } from '../../../domain/entities/FieldForm';
import { useService } from '../../../hooks';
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
  const formTypes = useService('formTypes');
  const selected = types.find(({ value }) => value === (query.type ?? ''));
  const choices = types.map(type => ({
    label: type.label,
    icon: formTypes.find(({ definition }) => definition.type === type.value)?.icon ?? Files,
    isSelected: type === selected,
    run: () => onChange({ type: type.value || null }),
  }));
  return (
    <>
      <Pill
        name="Form type"
        label={selected?.label ?? ''}
        trailingIcon={ChevronDown}
        on={query.type !== null}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        open={isOpen}
        title="Filter by type"
        choices={choices}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The search box over one row of chips, which scrolls sideways where it does not fit. */
export function FormFilters({ query, types, onChange }: FormFiltersProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View className="w-full max-w-3xl gap-2 self-center pb-1">
      <View className="px-4">
        <SearchBox
          label="Search forms"
          placeholder={isSingleColumn ? 'Search' : 'Search number, project or title'}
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
              leadingIcon={query.status === value ? Check : undefined}
              onPress={() => onChange({ status: query.status === value ? null : value })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
