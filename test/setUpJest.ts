import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const CHECKED_METHODS = ['error', 'warn'] as const;
const unexpectedMessages: string[] = [];

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation().
beforeEach(() => {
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
