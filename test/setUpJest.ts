import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first render of a screen loads its modules, which can take seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

const CHECKED_METHODS = ['error', 'warn'] as const;
const unexpectedMessages: string[] = [];

beforeEach(() => {
  // The app's workers update the store on their own schedule, which no test can wrap in `act`.
  // Tests wait for the result with `findBy` queries, and `act` still flushes where it is called.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // With Reduce Motion the app starts no animation that could outlive a test.
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  // A test that expects output calls jest.spyOn(console, method).mockImplementation().
  for (const method of CHECKED_METHODS) {
    console[method] = (...values) => {
      unexpectedMessages.push(`console.${method}: ${format(...values)}`);
    };
  }
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
