import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('burnt', () => ({ toast: jest.fn() }));
// FlashList draws rows only after measuring them, and the test renderer has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));
