import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { DialogQueue } from './DialogQueue';
import { DialogSheet } from './DialogSheet';

const DialogQueueContext = createContext<DialogQueue | null>(null);

function useDialogQueue(): DialogQueue {
  const queue = useContext(DialogQueueContext);
  if (!queue) {
    throw new Error('Dialogs need a DialogHost above them');
  }
  return queue;
}

/** The answer comes once the dialog has gone, so anything may be opened next. */
export const useShowDialog = (): DialogQueue['showDialog'] => useDialogQueue().showDialog;

export interface Question {
  title: string;
  message?: string;
  /** The button that answers yes. Without one the dialog only informs. */
  yes?: string;
  /** The button that answers no: "Cancel", or "OK" where there is no yes. */
  no?: string;
  destructive?: boolean;
}

/** `useShowDialog` for a question with a yes and a no. */
export function useAskUser(): (question: Question) => Promise<boolean> {
  const showDialog = useShowDialog();
  return useCallback(
    async ({ title, message, yes, no, destructive }) => {
      const buttons = yes ? [{ label: yes, answer: true, destructive }] : [];
      return (await showDialog({ title, message, buttons, dismissLabel: no })) ?? false;
    },
    [showDialog],
  );
}

/**
 * Where dialogs appear. iOS presents only from the topmost modal, so each modal has an outlet.
 * While that modal `isClosing` it cannot present, so a dialog waits for the outlet below.
 */
export function DialogOutlet({ isClosing = false }: { isClosing?: boolean }): ReactNode {
  const queue = useDialogQueue();
  const outlet = useId();
  useEffect(() => queue.addOutlet(outlet), [queue, outlet]);
  const dialog = useSyncExternalStore(queue.subscribe, () => queue.getDialog(outlet));
  return (
    dialog &&
    !isClosing && (
      <DialogSheet
        key={dialog.id}
        dialog={dialog}
        onAnswer={answer => queue.closeDialog(dialog, answer)}
      />
    )
  );
}

export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [queue] = useState(() => new DialogQueue());
  return (
    <DialogQueueContext.Provider value={queue}>
      <DialogOutlet />
      {children}
    </DialogQueueContext.Provider>
  );
}
