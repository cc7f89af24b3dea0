import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PushButton, TitledGroup, Txt } from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { buildFormRow } from '../../../domain/services/listing';
import { revisedNumber } from '../../../domain/services/numbering';
import { useLocale } from '../../../hooks';
import { DeliveryBanner } from '../../delivery';
import { FormTags, useCurrentDay } from '../../forms';

interface MorningFormCardProps {
  opened: OpenedForm;
  editLabel: string;
  onEdit(formId: string): void;
  children: ReactNode;
}

/** One of the two forms: its number and status, a summary, and the way to its editor. */
export function MorningFormCard({
  opened: { form, definition },
  editLabel,
  onEdit,
  children,
}: MorningFormCardProps): ReactElement {
  const { t } = useLocale();
  return (
    <TitledGroup title={t(definition.name)}>
      <View className="-mx-4">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-4 pb-1">
          <Txt variant="label" tone="muted" className="max-w-full grow">
            {revisedNumber(form)}
          </Txt>
          <FormTags row={buildFormRow(form, definition)} today={useCurrentDay()} />
        </View>
        <DeliveryBanner form={form} />
      </View>
      {children}
      <PushButton label={editLabel} icon={Pencil} look="tinted" onPress={() => onEdit(form.id)} />
    </TitledGroup>
  );
}
