import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Pill,
  SearchBox,
  SelectChip,
  useChoices,
  useIsSingleColumn,
  type Choice,
} from '../../../components';
import { statusNames } from '../../../domain/entities/FieldForm';
import { useLocale } from '../../../hooks';
import type { FormQuery } from '../domain/formSearch';

interface FormFiltersProps {
  query: FormQuery;
  /** The first, with a blank value, stands for every type. */
  types: Choice[];
  onChange(change: Partial<FormQuery>): void;
}

/** The search box over one row of chips, which scrolls sideways where it does not fit. */
export function FormFilters({ query, types, onChange }: FormFiltersProps): ReactElement {
  const { t } = useLocale();
  const statuses = useChoices(statusNames);
  const isSingleColumn = useIsSingleColumn();
  return (
    <View className="w-full max-w-3xl gap-2 self-center pb-1">
      <View className="px-4">
        <SearchBox
          label={t(msg`Search forms`)}
          placeholder={isSingleColumn ? t(msg`Search`) : t(msg`Search number, project or title`)}
          value={query.text}
          onChangeText={text => onChange({ text })}
        />
      </View>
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
            value={query.type ?? ''}
            onChange={type => onChange({ type: type || null })}
          />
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
