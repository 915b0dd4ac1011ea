import openApi from '../../../server/openapi.json';
import { getErrorMessage } from './errors';
import { errors } from './i18n/en/errors';

test('every code of the server has a message', () => {
  expect(Object.keys(errors.codes)).toEqual(
    expect.arrayContaining(openApi.components.schemas.ErrorCode.enum),
  );
});

test('a wrong join code reads "No team with that code"', () => {
  expect(getErrorMessage({ code: 'join_code_not_found', retryAfterSec: 900 })).toBe(
    'No team with that code',
  );
});

test('a lockout names its remaining minutes, rounded up', () => {
  expect(getErrorMessage({ code: 'join_locked', retryAfterSec: 841 })).toContain('15 minutes');
});

test.each([[{ code: 'code_of_a_later_server' }], [new TypeError('x is undefined')], [undefined]])(
  '%p gets the generic message',
  error => {
    expect(getErrorMessage(error)).toBe(errors.codes.unexpected_error);
  },
);

test.each([
  new Error('database or disk is full'),
  Object.assign(new Error('No space left'), { code: 'ENOSPC' }),
])('a thrown %p is reported as full storage', error => {
  expect(getErrorMessage(error)).toBe(errors.codes.storage_full);
});
