import { msg } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import {
  ActionBar,
  BlankSlate,
  DetailHeading,
  MoreMenu,
  PushButton,
  ScreenFrame,
  ScrollBody,
  useDoubleTapGuard,
  WhenLoaded,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';
import { ImportPreviewPage } from '../components/ImportPreviewPage';
import { PriceTiles } from '../components/PriceTiles';
import { usePriceListScreen, type PriceListModel } from '../hooks/usePriceListScreen';

/** It replaces "Add to price list" in the same position, so it ignores a double tap on that. */
function PriceListActions({ model }: { model: PriceListModel }): ReactElement {
  const { t } = useLocale();
  const isGuarded = useDoubleTapGuard() && model.hasImported;
  return (
    <ActionBar>
      <PushButton
        label={t(msg`Import`)}
        icon={FileSpreadsheet}
        look="outline"
        className="grow"
        disabled={isGuarded}
        busy={model.isBusy}
        onPress={model.pickFile}
      />
      <PushButton
        label={t(msg`Add price`)}
        icon={Plus}
        className="grow"
        disabled={isGuarded}
        onPress={model.openEditor}
      />
    </ActionBar>
  );
}

export function PriceListScreen(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  const model = usePriceListScreen();
  const { prices, importTables } = model;
  const title = t(msg`Price list`);

  if (importTables && prices.data) {
    return (
      <ImportPreviewPage
        tables={importTables}
        prices={prices.data}
        onImported={model.finishImport}
        onCancel={model.closePreview}
      />
    );
  }
  const deleteChoice = {
    label: t(msg`Delete all prices`),
    icon: Trash2,
    destructive: true,
    run: model.deleteAllPrices,
  };
  return (
    <ScreenFrame>
      <DetailHeading
        title={title}
        onBack={stack.goBack}
        trailing={
          prices.data?.entries.length ? <MoreMenu title={title} choices={[deleteChoice]} /> : null
        }
      />
      <WhenLoaded source={prices} errorTitle={t(msg`Could not open your price list`)}>
        {({ entries, currency }) => (
          <>
            {entries.length > 0 ? (
              <PriceTiles model={model} currency={currency} />
            ) : (
              <ScrollBody>
                <BlankSlate
                  icon={Tags}
                  title={t(msg`No prices yet`)}
                  text={t(
                    msg`Add your items and labour rates, or import them from an .xlsx or CSV file. They are offered as you type on a work order.`,
                  )}
                />
              </ScrollBody>
            )}
            <PriceListActions model={model} />
          </>
        )}
      </WhenLoaded>
    </ScreenFrame>
  );
}
