import type { ReactElement } from 'react';
import { TintTag, type Tint } from '../../../components';
import { statusNames, type FormStatus } from '../../../domain/entities/FieldForm';

const tints: Record<FormStatus, Tint> = { draft: 'caution', signed: 'info', sent: 'success' };

export function FormStatusTag({
  status,
  testID,
}: {
  status: FormStatus;
  testID?: string;
}): ReactElement {
  return <TintTag label={statusNames[status]} tint={tints[status]} testID={testID} />;
}
