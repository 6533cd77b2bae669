jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) =>
    require('react').createElement('DateTimePicker', { testID: 'date-picker', ...props }),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ decimalSeparator: '.' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));
// FlashList has no size here, so it would draw no rows. This one draws them all at once.
jest.mock('@shopify/flash-list', () => ({
  FlashList: (props) =>
    require('react').createElement(require('react-native').FlatList, {
      ...props,
      initialNumToRender: 100,
      updateCellsBatchingPeriod: 60_000,
    }),
}));
