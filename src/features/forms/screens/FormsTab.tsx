import { msg } from '@lingui/core/macro';
import Files from 'lucide-react-native/icons/files';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import {
  BlankSlate,
  PushButton,
  ScreenFrame,
  TabHeading,
  TileList,
  Txt,
  useIsKeyboardCrowding,
  WhenLoaded,
} from '../../../components';
import type { FilterRowProps } from '../../../domain/FormListFilter';
import { useLocale } from '../../../hooks';
import { FormFilters } from '../components/FormFilters';
import { FormTile } from '../components/FormTile';
import { everyForm } from '../domain/formSearch';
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
  const isKeyboardCrowding = useIsKeyboardCrowding();
  const empty = model.hasForms ? (
    <BlankSlate icon={SearchX} text={t(msg`No forms match.`)}>
      <PushButton
        label={t(msg`Show all forms`)}
        look="tinted"
        onPress={() => model.filter(everyForm)}
      />
    </BlankSlate>
  ) : (
    <BlankSlate icon={Files} text={t(msg`No forms yet. Tap + to create your first form.`)} />
  );
  return (
    <ScreenFrame tab>
      {!isKeyboardCrowding && (
        <TabHeading
          title={t(msg`Forms`)}
          subtitle={model.subtitle}
          add={{ name: t(msg`New form`), onPress: model.startForm }}
        />
      )}
      {model.hasForms && (
        <FormFilters query={model.query} types={model.types} onChange={model.filter} />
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
                onOpen={model.openForm}
                onDelete={model.deleteForm}
              />
            )}
            header={
              <>
                {notice}
                {FilterRow && model.allRows && (
                  <FilterRow
                    rows={model.allRows}
                    today={model.today}
                    activeFilter={model.query.extraFilter}
                    onChange={extraFilter => model.filter({ extraFilter })}
                  />
                )}
              </>
            }
            empty={empty}
            scrollResetKey={model.query}
          />
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
