require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The dropdown opens only once it has measured itself.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow = report =>
  report(10, 10, 300, 48);

// The preset's Modal mock never calls `onDismiss`. iOS calls it after `visible` becomes false.
const { Modal } = require('react-native');
Modal.prototype.componentDidUpdate = function emitDismiss(previousProps) {
  if (previousProps.visible && !this.props.visible) {
    this.props.onDismiss?.();
  }
};
