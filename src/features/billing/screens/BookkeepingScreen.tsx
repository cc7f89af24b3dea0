import { msg } from '@lingui/core/macro';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import {
  DateRangeField,
  DetailHeading,
  PushButton,
  ScreenFrame,
  ScrollBody,
  TitledGroup,
  Txt,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { useBookkeepingScreen } from '../hooks/useBookkeepingScreen';

export function BookkeepingScreen(): ReactElement {
  const { t } = useLocale();
  const model = useBookkeepingScreen();

  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`For the bookkeeper`)} onBack={model.goBack} />
      <ScrollBody>
        <TitledGroup title={t(msg`Period`)}>
          <DateRangeField value={model.dates} onChange={model.setDates} />
        </TitledGroup>
        <TitledGroup title={t(msg`Invoices`)}>
          <Txt variant="small" tone="muted">
            {t(
              msg`The invoices of every project, and work orders that were paid in full. Each tax has its own column.`,
            )}
          </Txt>
          <PushButton
            label={t(msg`Share invoices`)}
            icon={Share}
            look="tinted"
            disabled={model.isBusy}
            onPress={model.shareInvoices}
          />
        </TitledGroup>
        <TitledGroup title={t(msg`Payments`)}>
          <Txt variant="small" tone="muted">
            {t(msg`Every payment received in the period, deposits included.`)}
          </Txt>
          <PushButton
            label={t(msg`Share payments`)}
            icon={Share}
            look="tinted"
            disabled={model.isBusy}
            onPress={model.sharePayments}
          />
        </TitledGroup>
      </ScrollBody>
    </ScreenFrame>
  );
}
