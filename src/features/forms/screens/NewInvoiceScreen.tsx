import { msg } from '@lingui/core/macro';
import FilePlus from 'lucide-react-native/icons/file-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { catalogToken } from '../../../application/sharedTokens';
import {
  ActionBar,
  BlankSlate,
  DetailHeading,
  Panel,
  PushButton,
  ScreenFrame,
  SelectBox,
  TickRow,
  TileList,
  Txt,
  WhenLoaded,
} from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { formatCalendarDate } from '../../../domain/locale';
import { formatListTitle } from '../../../domain/services/listing';
import { getKindName } from '../../../domain/services/presentation';
import { formatFormCount } from '../../../domain/services/recordCounts';
import { joinParts } from '../../../domain/services/text';
import { useLocale, useService } from '../../../hooks';
import type { RouteProps } from '../../../navigation';
import { formatRowAmounts } from '../../billing/domain';
import { DeliveryOverlays } from '../../delivery';
import { useNewInvoice } from '../hooks/useNewInvoice';

interface SourceOptionProps {
  row: FormRow;
  isSelected: boolean;
  onChange(formId: string, isSelected: boolean): void;
}

function SourceOption({ row, isSelected, onChange }: SourceOptionProps): ReactElement {
  const locale = useLocale();
  const definition = useService(catalogToken).of(row.type);
  const isPriced = Number(row.billing?.amounts?.total) > 0;
  return (
    <Panel>
      <TickRow
        label={joinParts([
          row.number,
          isPriced ? formatRowAmounts([row], 'total', locale) : locale.t(msg`Not priced`),
        ])}
        hint={joinParts(
          [
            formatListTitle(row.title, definition, locale),
            joinParts([
              getKindName(definition, row.kind, locale),
              formatCalendarDate(row.date, locale),
            ]),
          ],
          '\n',
        )}
        on={isSelected}
        onChange={value => onChange(row.id, value)}
      />
    </Panel>
  );
}

export function NewInvoiceScreen({ route }: RouteProps<'NewInvoice'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const model = useNewInvoice(route.params.sourceId);
  const { selectedRows } = model;

  const header = (
    <View className="gap-3 pt-4">
      <SelectBox
        label={t(msg`Project`)}
        choices={model.projectChoices}
        value={model.projectId}
        onChange={model.selectProject}
      />
      <Txt variant="small" tone="muted">
        {t(msg`Choose the forms to bill. Each signed one is attached to the invoice as a PDF.`)}
      </Txt>
    </View>
  );

  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`New invoice`)} onBack={model.goBack}>
        <Txt aria-live="polite" variant="label" tone="muted" className="shrink">
          {joinParts([
            formatFormCount(selectedRows.length, locale),
            formatRowAmounts(selectedRows, 'total', locale),
          ])}
        </Txt>
      </DetailHeading>
      <WhenLoaded source={model.sources} errorTitle={t(msg`Could not open your forms`)}>
        {rows => (
          <TileList
            items={rows}
            keyOf={row => row.id}
            render={row => (
              <SourceOption
                row={row}
                isSelected={selectedRows.includes(row)}
                onChange={model.selectSource}
              />
            )}
            header={rows.length > 0 ? header : undefined}
            empty={<BlankSlate icon={ReceiptText} text={t(msg`All signed work is billed.`)} />}
          />
        )}
      </WhenLoaded>
      <ActionBar>
        <PushButton
          label={t(msg`Create invoice`)}
          icon={FilePlus}
          className="grow"
          disabled={selectedRows.length === 0}
          onPress={model.startInvoice}
        />
      </ActionBar>
      <DeliveryOverlays sender={model.sender} />
    </ScreenFrame>
  );
}
