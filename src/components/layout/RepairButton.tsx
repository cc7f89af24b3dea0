import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { RepairableDataError } from '../../domain/errors';
import { useLocale } from '../../hooks';
import { PushButton } from '../buttons';
import { useAskUser } from '../overlays/DialogHost';
import { useAttempt } from '../overlays/useAttempt';

/** Offers the repair for a RepairableDataError. Renders nothing for any other `error`. */
export function RepairButton({
  error,
  onRepaired,
}: {
  error: Error;
  onRepaired(): void;
}): ReactNode {
  const { t } = useLocale();
  const ask = useAskUser();
  const { attempt } = useAttempt();
  if (!(error instanceof RepairableDataError)) {
    return null;
  }
  const { action, question, warning } = error.repairMessages;
  const repairAfterConfirmation = async (): Promise<void> => {
    if (await ask({ title: t(question), message: t(warning), yes: t(msg`Repair`) })) {
      await error.repairData();
      onRepaired();
    }
  };
  return (
    <PushButton
      label={t(action)}
      look="outline"

      onPress={() => attempt(t(msg`Could not save`), repairAfterConfirmation)}
    />
  );
}
