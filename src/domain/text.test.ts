import { matchTitleSchema, profileFormSchema } from './text';

function getNameError(displayName) {
  return profileFormSchema.safeParse({ displayName, gender: 'female' }).error?.issues[0].message;
}

test('a display name is trimmed', () => {
  expect(profileFormSchema.parse({ displayName: ' Jo ', gender: 'male' }).displayName).toBe('Jo');
});

test.each([
  ['   ', 'required'],
  ['😀', 'tooShort'],
  ['😀'.repeat(30), undefined],
  ['a'.repeat(31), 'tooLong'],
])('a display name is counted in code points: %s', (displayName, expected) => {
  expect(getNameError(displayName)).toBe(expected);
});

test('the gender is required', () => {
  expect(profileFormSchema.safeParse({ displayName: 'Jo' }).error.issues[0].message).toBe(
    'required',
  );
});

test('a blank title is no title', () => {
  expect(matchTitleSchema.parse('  ')).toBeNull();
});

test('a title has at most 80 code points', () => {
  const results = [80, 81].map(count => matchTitleSchema.safeParse('😀'.repeat(count)).success);

  expect(results).toEqual([true, false]);
});
