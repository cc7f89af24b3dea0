import { msg } from '@lingui/core/macro';
import Files from 'lucide-react-native/icons/files';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import {
  BlankSlate,
  DateRangeInputs,
  PushButton,
  ScreenFrame,
  SearchBox,
  TabHeading,
  TileList,
  Txt,
  useIsKeyboardCrowding,
  useIsSingleColumn,
  WhenLoaded,
} from '../../../components';
import type { FilterRowProps } from '../../../domain/FormListFilter';
import { useLocale } from '../../../hooks';
import { FormFilters } from '../components/FormFilters';
import { FormTile } from '../components/FormTile';
import { ListMenu } from '../components/ListMenu';
import { SelectionFooter, SelectionHeading } from '../components/SelectionBars';
import { useFormsTab } from '../hooks/useFormsTab';

interface FormsTabProps {
  /** Another feature's message, shown above the rows. */
  notice: ReactElement;
  /** Another feature's filters, shown above the rows. */
  FilterRow?: ComponentType<FilterRowProps>;
}

export function FormsTab({ notice, FilterRow }: FormsTabProps): ReactElement {
  const { t } = useLocale();
  const model = useFormsTab();
  const { filters, selection } = model;
  const isKeyboardCrowding = useIsKeyboardCrowding();
  const isSingleColumn = useIsSingleColumn();

  const heading = selection.selectedIds ? (
    <SelectionHeading selection={selection} className="min-h-[84px]" />
  ) : (
    <TabHeading
      title={t(msg`Forms`)}
      subtitle={model.subtitle}
      add={{ name: t(msg`New form`), onPress: model.startForm }}
    />
  );
  const listHeader = (
    <>
      <DateRangeInputs value={filters.dates} onChange={dates => model.changeFilters({ dates })} />
      {model.showsNotice && notice}
      {FilterRow && model.allRows && (
        <FilterRow
          rows={model.allRows}
          today={model.today}
          activeFilter={filters.extraFilter}
          onChange={extraFilter => model.changeFilters({ extraFilter })}
        />
      )}
    </>
  );
  const empty = model.hasForms ? (
    <BlankSlate icon={SearchX} text={t(msg`No forms match.`)}>
      <PushButton label={t(msg`Show all forms`)} look="tinted" onPress={model.showAllForms} />
    </BlankSlate>
  ) : (
    <BlankSlate icon={Files} text={t(msg`No forms yet. Tap + to create your first form.`)} />
  );

  return (
    <ScreenFrame tab>
      {!isKeyboardCrowding && heading}
      {model.hasForms && (
        <View className="w-full max-w-3xl gap-2 self-center pb-1">
          <View
            className={`flex-row items-center gap-1 pl-4 ${selection.selectedIds ? 'pr-4' : 'pr-1'}`}
          >
            <View className="flex-1">
              <SearchBox
                label={t(msg`Search forms`)}
                placeholder={isSingleColumn ? t(msg`Search`) : t(msg`Search forms`)}
                value={model.searchText}
                onChangeText={model.setSearchText}
              />
            </View>
            {!selection.selectedIds && (
              <ListMenu selection={selection} openExport={model.openExport} />
            )}
          </View>
          <FormFilters filters={filters} types={model.types} onChange={model.changeFilters} />
        </View>
      )}
      {model.isSearchIncomplete && (
        <Txt aria-live="polite" variant="small" tone="muted" className="px-6 py-1">
          {t(msg`Older forms are still being indexed, so some may not show yet.`)}
        </Txt>
      )}
      <WhenLoaded source={model.matches} errorTitle={t(msg`Could not open your forms`)}>
        {rows => (
          <TileList
            items={rows}
            keyOf={row => row.id}
            render={row => (
              <FormTile
                row={row}
                today={model.today}
                projectName={model.projectNames.get(row.projectId)}
                isSelected={selection.selectedIds?.has(row.id)}
                onOpen={model.openForm}
                onToggle={selection.toggleForm}
              />
            )}
            header={listHeader}
            empty={empty}
            scrollResetKey={model.queryKey}
            onFirstDraw={model.handleFirstDraw}
          />
        )}
      </WhenLoaded>
      {selection.selectedIds && <SelectionFooter selection={selection} />}
    </ScreenFrame>
  );
}
