import type { ReactNode } from 'react';
import { RepairableDataError } from '../../domain/errors';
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
  const ask = useAskUser();
  const { attempt } = useAttempt();
  if (!(error instanceof RepairableDataError)) {
    return null;
  }
  const repairAfterConfirmation = async (): Promise<void> => {
    if (
      await ask({ title: `Repair the ${error.noun}?`, message: error.repairWarning, yes: 'Repair' })
    ) {
      await error.repairData();
      onRepaired();
    }
  };
  return (
    <PushButton
      label={`Repair ${error.noun}`}
      look="outline"

      onPress={() => attempt('Could not save', repairAfterConfirmation)}
    />
  );
}
