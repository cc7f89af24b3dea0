import { useEffect } from 'react';
import { useService } from '../../../hooks';
import { formPaymentsToken } from '../application/FormPaymentsUseCase';

/** Starts after `delayMs`, since its first run reads every list row. */
export function usePaymentReconciliation(delayMs: number): void {
  const payments = useService(formPaymentsToken);
  useEffect(() => {
    let stopReconciling: (() => void) | undefined;
    const timer = setTimeout(() => {
      stopReconciling = payments.startReconciling();
    }, delayMs);
    return () => {
      clearTimeout(timer);
      stopReconciling?.();
    };
  }, [delayMs, payments]);
}
