import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TintTag, type Tint } from '../../../components';
import { statusNames, type FormStatus } from '../../../domain/entities/FieldForm';
import type { FormRow } from '../../../domain/entities/FormRow';
import { followUpNames, getFollowUpState } from '../../../domain/services/followUp';
import { useLocale } from '../../../hooks';
import { BillingTag } from '../../billing';

const statusTints: Record<FormStatus, Tint> = { draft: 'caution', signed: 'info', sent: 'success' };
const followUpTints: Record<keyof typeof followUpNames, Tint> = {
  open: 'caution',
  overdue: 'alarm',
  answered: 'success',
};

interface FormTagsProps {
  row: FormRow;
  /** A local `YYYY-MM-DD` date, which decides whether the form is overdue. */
  today: string;
  statusTestID?: string;
}

/** A form's status chip and those that qualify it, in lists and in the editor alike. */
export function FormTags({ row, today, statusTestID }: FormTagsProps): ReactElement {
  const { t } = useLocale();
  const followUp = row.followUp && getFollowUpState(row.followUp, today);
  return (
    <View className="shrink flex-row flex-wrap gap-1">
      {row.hasConflict && <TintTag label={t(msg`Changed on two phones`)} tint="alarm" />}
      {row.hasDuplicateNumber && <TintTag label={t(msg`Number used twice`)} tint="alarm" />}
      {row.isVoid && <TintTag label={t(msg`VOID`)} tint="alarm" />}
      {row.billing && <BillingTag row={row} today={today} />}
      {followUp && <TintTag label={t(followUpNames[followUp])} tint={followUpTints[followUp]} />}
      <TintTag
        label={t(statusNames[row.status])}
        tint={statusTints[row.status]}
        testID={statusTestID}
      />
    </View>
  );
}
