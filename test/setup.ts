import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's mock never reports that a modal has gone, which iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const Modal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;

  class DismissingModal extends Modal {
    componentDidUpdate({ visible }) {
      if (visible && !this.props.visible) this.props.onDismiss?.();
    }
  }

  return { __esModule: true, default: DismissingModal };
});
