import { msg } from '@lingui/core/macro';
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAskUser } from '../../../components';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';

interface DiscardGuard {
  /** Resolves whether the strokes may be dropped. It asks only if there are any. */
  confirmDiscard(): Promise<boolean>;
  /** Leaves the screen without asking. */
  closePad(): void;
}

/** Intercepts Cancel and Android's Back button while the pad holds an unsaved signature. */
export function useDiscardGuard(hasInk: boolean, isSaving: boolean): DiscardGuard {
  const { t } = useLocale();
  const stack = useStack();
  const ask = useAskUser();
  const isClosing = useRef(false);

  const confirmDiscard = async (): Promise<boolean> =>
    !hasInk ||
    ask({
      title: t(msg`Discard this signature?`),
      message: t(msg`It is not saved until you tap Done.`),
      yes: t(msg`Discard`),
      no: t(msg`Keep signing`),
      destructive: true,
    });

  usePreventRemove(hasInk, async ({ data }) => {
    if (isClosing.current || (!isSaving && (await confirmDiscard()))) {
      stack.dispatch(data.action);
    }
  });

  return {
    confirmDiscard,
    closePad: () => {
      // A second call, from a double tap, would also pop the screen below.
      if (!isClosing.current) {
        isClosing.current = true;
        stack.goBack();
      }
    },
  };
}
