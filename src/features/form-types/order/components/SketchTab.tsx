import { msg } from '@lingui/core/macro';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useLocale } from '../../../../hooks';
import { useStack } from '../../../../navigation';
import { DrawingEditor, type MarkHistory } from '../../../ink';
import { sketchSheet } from '../domain/sketch';

export function SketchTab(props: { history: MarkHistory; toolbarHeader: ReactNode }): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  // iOS would take a left-to-right stroke for its swipe-back gesture.
  useEffect(() => {
    stack.setOptions({ gestureEnabled: false });
    return () => stack.setOptions({ gestureEnabled: true });
  }, [stack]);
  return <DrawingEditor name={t(msg`Sketch sheet`)} sheet={sketchSheet} {...props} />;
}
