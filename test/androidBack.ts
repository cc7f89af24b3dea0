import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';

export const listOpenModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(modal => modal.props.visible);

/**
 * Selects the Android code path for each test in the file. Returns a function that presses Back,
 * which goes to the topmost modal, or else to the listeners, newest first, until one returns true.
 */
export function setUpAndroidBack() {
  const listeners = new Set();
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });
  afterEach(() => jest.restoreAllMocks());

  return () =>
    act(async () => {
      const topmostModal = listOpenModals().at(-1);
      if (topmostModal) {
        topmostModal.props.onRequestClose();
      } else {
        [...listeners].findLast(listener => listener());
      }
    });
}
