// Stand-ins for the native parts that every screen touches.
import { jest } from '@jest/globals';
import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>(
      'react-native-safe-area-context/jest/mock'
    ).default
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));

jest.mock('react-native/Libraries/Modal/Modal', () => require('./PhoneModal'));

// Animations end at once, as there is no native driver to run them.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
