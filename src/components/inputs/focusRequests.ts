import { createContext, useContext, useEffect, useRef } from 'react';
import { Signal } from '../../domain/Signal';
import { WindowFocusContext } from './WindowFocusContext';

/**
 * Asks for the cursor to go to a field, by its name. Whatever hides that field (a fold, a sub-tab,
 * a long list) opens, and the field takes the request once it is mounted.
 */
export class FocusRequests {
  private readonly requests = new Signal();
  readonly subscribe = this.requests.subscribe;
  wanted: string | undefined;

  request(name: string): void {
    this.wanted = name;
    this.requests.emit();
  }
}

export const FocusContext = createContext(new FocusRequests());

/** Hears of a request for one of these fields, or for a field inside one of them. */
export function useFocusRequest(names: readonly string[], onRequest: (name: string) => void): void {
  const requests = useContext(FocusContext);
  const hasWindowFocus = useContext(WindowFocusContext);
  const latest = useRef(onRequest);
  useEffect(() => {
    latest.current = onRequest;
  });
  const watched = names.join();
  useEffect(() => {
    if (!hasWindowFocus) {
      return;
    }
    const prefixes = watched.split(',').map(name => `${name}.`);
    const check = (): void => {
      const { wanted } = requests;
      if (wanted && prefixes.some(prefix => `${wanted}.`.startsWith(prefix))) {
        latest.current(wanted);
      }
    };
    check();
    return requests.subscribe(check);
  }, [requests, watched, hasWindowFocus]);
}

/** Inside a row list, moves on from the named field when the keyboard's Next key is pressed. */
export const NextFieldContext = createContext<((from: string) => void) | null>(null);
