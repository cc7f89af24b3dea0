import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { DateRangeChip, Pill, SelectChip, useChoices, type Choice } from '../../../components';
import { statusNames } from '../../../domain/entities/FieldForm';
import { useLocale } from '../../../hooks';
import type { FormFilterState } from '../domain/formFilters';

interface FormFiltersProps {
  filters: FormFilterState;
  /** The first, with a blank value, stands for every type. */
  types: Choice[];
  onChange(change: Partial<FormFilterState>): void;
}

/** One row of chips, which scrolls sideways where it does not fit. */
export const FormFilters = memo(function FormFiltersView({
  filters,
  types,
  onChange,
}: FormFiltersProps): ReactElement {
  const { t } = useLocale();
  const statuses = useChoices(statusNames);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="group" aria-label={t(msg`Filters`)} className="flex-row gap-2 px-4">
        <SelectChip
          name={t(msg`Form type`)}
          title={t(msg`Filter by type`)}
          choices={types}
          value={filters.type ?? ''}
          onChange={type => onChange({ type: type || null })}
        />
        <DateRangeChip value={filters.dates} onChange={dates => onChange({ dates })} />
        {statuses.map(({ value, label }) => (
          <Pill
            key={value}
            role="checkbox"
            label={label}
            on={filters.status === value}
            leadingIcon={filters.status === value ? Check : undefined}
            onPress={() => onChange({ status: filters.status === value ? null : value })}
          />
        ))}
      </View>
    </ScrollView>
  );
});
