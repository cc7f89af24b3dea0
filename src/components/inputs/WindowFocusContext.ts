import { createContext } from 'react';

/**
 * False inside an Android modal until it is shown. Android ignores a request for the keyboard from
 * a window that does not have the focus, so an input must not take the focus before then.
 */
export const WindowFocusContext = createContext(true);
