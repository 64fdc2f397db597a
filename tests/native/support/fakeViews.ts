// Replaces the native half of the view libraries, with each library's own Jest support.
import { View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own Jest setup replaces the list with an export that it lacks.
View.prototype.measureLayout = (_, onSuccess) => onSuccess(0, 0, 390, 200);
