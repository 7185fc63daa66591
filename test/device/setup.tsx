import 'react-native-gesture-handler/jestSetup';
import 'expo-router/testing-library';

// The router's test library mocks Reanimated in a way that hangs the sheets.
jest.dontMock('react-native-reanimated');

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(60),
  };
});
