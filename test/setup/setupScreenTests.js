const { format } = require('node:util');
const { setUpTests } = require('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders the rows that fit its measured size, and Jest measures nothing.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const windowLayout = { x: 0, y: 0, width: 412, height: 915 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => windowLayout,
    measureFirstChildLayout: () => windowLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 56, height: 56 }),
  };
});

setUpTests();

// Animation frames and list timers would otherwise fire outside act() at arbitrary points.
jest.useFakeTimers();

// A React warning is a defect, so it fails the test that caused it.
let consoleMessages = [];
beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});
afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
