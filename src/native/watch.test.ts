import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { writeFileSync } from 'node:fs';

import NativeWatchLink from './specs/NativeWatchLink';
import { watch } from './watch';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('@test/fakes/nativeFileSystem'));
jest.mock('./specs/NativeWatchLink', () => ({
  getInboxDirectory: jest.fn(),
  sendProfile: jest.fn(),
}));

beforeEach(() =>
  jest.mocked(NativeWatchLink.getInboxDirectory).mockResolvedValue(CachesDirectoryPath),
);

test('lists only complete inbox files', async () => {
  writeFileSync(`${CachesDirectoryPath}/first.json`, '{}');
  writeFileSync(`${CachesDirectoryPath}/second.partial`, '{');
  expect(await watch.listInboxFiles()).toEqual(['first.json']);
});

test('sends the watch only the name and the gender', async () => {
  const profile = { displayName: 'Alex', gender: 'male', accountId: 'account' } as const;
  await watch.sendProfile(profile);
  expect(NativeWatchLink.sendProfile).toHaveBeenLastCalledWith(
    '{"displayName":"Alex","gender":"male"}',
  );
});

test('clears the profile with the JSON text null', async () => {
  await watch.sendProfile(null);
  expect(NativeWatchLink.sendProfile).toHaveBeenLastCalledWith('null');
});
