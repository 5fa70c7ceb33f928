import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

notifyManager.setNotifyFunction((notify) => void act(notify));

// Jest has no native layout or font loader.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
