import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const headroom = 96;

/** Scrolls the nearest ScrollBody to a view inside it. */
export const ScrollToContext = createContext<(view: View) => void>(() => undefined);

/** A screen's scrolling column of cards. */
export function ScrollBody({
  children,
  className = 'gap-6 p-4',
  isFocusable,
}: {
  children: ReactNode;
  className?: string;
  /** For content with no control, which a hardware keyboard could not otherwise scroll. */
  isFocusable?: boolean;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollTo = useCallback((view: View) => {
    if (content.current) {
      view.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - headroom), animated: false }),
      );
    }
  }, []);
  return (
    <ScrollView
      ref={scroller}
      focusable={isFocusable}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    >
      <View
        ref={content}
        collapsable={false}
        className={`w-full max-w-3xl self-center ${className}`}
      >
        <ScrollToContext.Provider value={scrollTo}>{children}</ScrollToContext.Provider>
      </View>
    </ScrollView>
  );
}
