import { useContext, useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';
import { ScrollToContext } from '../layout/ScrollBody';
import { FocusContext, NextFieldContext, useFocusRequest } from './focusRequests';

type FocusProps = { ref: RefObject<TextInput | null> } & Pick<
  TextInputProps,
  'enterKeyHint' | 'blurOnSubmit' | 'onSubmitEditing'
>;

/** Makes an input answer requests for its focus, and pass the focus on inside a row list. */
export function useFieldFocus(name: string): FocusProps {
  const ref = useRef<TextInput>(null);
  const requests = useContext(FocusContext);
  const scrollTo = useContext(ScrollToContext);
  const moveOn = useContext(NextFieldContext);
  useFocusRequest([name], () => {
    requests.wanted = undefined;
    ref.current?.focus();
    requestAnimationFrame(() => ref.current?.isFocused() && scrollTo(ref.current));
  });
  return moveOn
    ? { ref, enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: () => moveOn(name) }
    : { ref };
}

/** Makes a control with no cursor answer requests for its focus by scrolling into view. */
export function useScrollOnFocusRequest(name: string): RefObject<View | null> {
  const ref = useRef<View>(null);
  const requests = useContext(FocusContext);
  const scrollTo = useContext(ScrollToContext);
  useFocusRequest([name], () => {
    requests.wanted = undefined;
    requestAnimationFrame(() => ref.current && scrollTo(ref.current));
  });
  return ref;
}
