import { msg } from '@lingui/core/macro';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { clockToken } from '../../application/sharedTokens';
import { PushButton, TextField, useBoundField } from '../../components';
import { formatTimeOfDay } from '../../domain/locale';
import { useLocale, useService } from '../../hooks';

/** A free-text time, with a button that enters the current time. */
export function TimeOfDayField({ name }: { name: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const now = useService(clockToken);
  const { set } = useBoundField<string>(name);
  return (
    <TextField
      name={name}
      label={t(msg`Time`)}
      autoCorrect={false}
      trailing={
        <PushButton
          label={t(msg`Now`)}
          look="link"
          onPress={() => set(formatTimeOfDay(dayjs(now()).format('HH:mm'), locale))}
        />
      }
    />
  );
}
