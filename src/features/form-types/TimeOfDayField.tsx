import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { clockToken } from '../../application/sharedTokens';
import { PushButton, TextField, useBoundField } from '../../components';
import { useService } from '../../hooks';

/** A free-text time, with a button that enters the current time. */
export function TimeOfDayField({ name }: { name: string }): ReactElement {
  const now = useService(clockToken);
  const { set } = useBoundField<string>(name);
  return (
    <TextField
      name={name}
      label="Time"
      autoCorrect={false}
      trailing={
        <PushButton label="Now" look="link" onPress={() => set(dayjs(now()).format('HH:mm'))} />
      }
    />
  );
}
