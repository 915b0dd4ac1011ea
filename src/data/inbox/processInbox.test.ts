import { waitFor } from '@testing-library/react-native';

import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { deviceApi } from '../device/deviceApi';
import { updateSettings } from '../preferences/preferences';
import { loadRecording } from '../recordings/loadRecording';

const recording = createNumberedRecording(1);
let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

function getLink() {
  return phone.gateways.watch.link.getState();
}

function listProblems() {
  return phone.state.device.inboxProblems.map(({ fileName, error }) => [fileName, error.code]);
}

test('a delivered file becomes a match, and is then acknowledged and deleted', async () => {
  await phone.deliverRecordings(recording);
  expect(await phone.listMatches()).toMatchObject([
    { id: recording.id, source: 'watch', durationSec: 300, thumbnail: expect.any(Array) },
  ]);
  expect(await loadRecording(phone.context, recording.id)).toEqual(recording);
  expect(getLink()).toMatchObject({ acknowledgedIds: [recording.id] });
  expect(getLink().inbox).toEqual({});
});

test('the acknowledgement follows the commit', async () => {
  let storedIds: string[] = [];
  jest.spyOn(phone.gateways.watch, 'acknowledgeMatch').mockImplementationOnce(async () => {
    storedIds = await phone.listMatchIds();
  });
  await phone.deliverRecordings(recording);
  expect(storedIds).toEqual([recording.id]);
});

test('a new match takes the default visibility, which starts as private', async () => {
  await phone.deliverRecordings(recording);
  await updateSettings(phone.context, { defaultVisibility: 'team' });
  await phone.deliverRecordings(createNumberedRecording(2));
  expect((await phone.listMatches()).map(match => match.visibility)).toEqual(['team', 'private']);
});

test('a recording without a position starts as an indoor match', async () => {
  await phone.deliverRecordings({ ...recording, trackPoints: [] });
  expect(await phone.listMatches()).toMatchObject([{ indoor: true, thumbnail: null }]);
});

test('a second delivery gives one match and keeps its edits', async () => {
  await phone.deliverRecordings(recording);
  await phone.updateMatch(recording.id, { title: 'Derby' });
  await phone.deliverRecordings(recording);
  expect(await phone.listMatches()).toMatchObject([{ title: 'Derby' }]);
  expect(getLink().outbox).toEqual({});
});

test('a second delivery never restores a deleted match', async () => {
  await phone.deliverRecordings(recording);
  await phone.deleteMatch(recording.id);
  await phone.restartApp();
  await phone.deliverRecordings(recording);
  expect(await phone.listMatchIds()).toEqual([]);
  expect(getLink().outbox).toEqual({});
});

test.each([
  ['empty', '', 'recording_corrupt'],
  ['truncated', JSON.stringify(recording).slice(0, 500), 'recording_corrupt'],
  ['over-long', JSON.stringify({ ...recording, elapsedSec: 43_201 }), 'recording_corrupt'],
  ['newer', JSON.stringify({ ...recording, formatVersion: 2 }), 'recording_too_new'],
])('a file that is %s is kept and reported, and blocks no other', async (_name, text, code) => {
  const valid = createNumberedRecording(2);
  phone.gateways.watch.deliverFile('bad.json', text);
  await phone.deliverRecordings(valid);
  expect(listProblems()).toEqual([['bad.json', code]]);
  expect(getLink().inbox).toEqual({ 'bad.json': text });
  expect(getLink().acknowledgedIds).toEqual([valid.id]);
});

test('discarding a file removes it and its report', async () => {
  phone.gateways.watch.deliverFile('bad.json', '{');
  await phone.sync();
  await phone.store.dispatch(deviceApi.endpoints.discardInboxFile.initiate('bad.json')).unwrap();
  expect([listProblems(), getLink().inbox]).toEqual([[], {}]);
});

test('a full disk loses nothing: the file is stored once there is space', async () => {
  phone.gateways.switches.updateState({ isDiskFull: true });
  await phone.deliverRecordings(recording);
  expect(listProblems()).toEqual([[`${recording.id}.json`, 'storage_full']]);
  expect(getLink().acknowledgedIds).toEqual([]);
  phone.gateways.switches.updateState({ isDiskFull: false });
  await phone.sync();
  expect([await phone.listMatchIds(), listProblems()]).toEqual([[recording.id], []]);
});

test('a failure in the middle of the transaction leaves no part of the match', async () => {
  await phone.gateways.database.execute(
    `CREATE TRIGGER fail BEFORE INSERT ON recordings BEGIN SELECT RAISE(ABORT, 'I/O error'); END`,
  );
  await phone.deliverRecordings(recording);
  expect(await phone.listMatchIds()).toEqual([]);
  expect((await phone.getLifetimeStats()).totals.matchCount).toBe(0);
  expect(listProblems()).toEqual([[`${recording.id}.json`, 'storage_error']]);
});

test('a thumbnail that cannot be drawn does not cost the match', async () => {
  await phone.gateways.database.execute(
    `CREATE TRIGGER fail BEFORE UPDATE ON thumbnails BEGIN SELECT RAISE(ABORT, 'I/O error'); END`,
  );
  await phone.deliverRecordings(recording);
  expect(await phone.listMatches()).toMatchObject([{ id: recording.id, thumbnail: null }]);
});

test('a failed acknowledgement is repeated, and is no problem for the player', async () => {
  const acknowledgeMatch = jest.spyOn(phone.gateways.watch, 'acknowledgeMatch');
  acknowledgeMatch.mockRejectedValue(new Error('Not reachable'));
  await phone.deliverRecordings(recording);
  expect([await phone.listMatchIds(), listProblems()]).toEqual([[recording.id], []]);
  acknowledgeMatch.mockRestore();
  await phone.sync();
  expect(getLink().outbox).toEqual({});
});

test('timers run between two files', async () => {
  const events: string[] = [];
  const { readInboxFile } = phone.gateways.watch;
  jest.spyOn(phone.gateways.watch, 'readInboxFile').mockImplementation(fileName => {
    events.push('file');
    setTimeout(() => events.push('timer'), 0);
    return readInboxFile(fileName);
  });
  await phone.deliverRecordings(recording, createNumberedRecording(2));
  expect(events).toEqual(['file', 'timer', 'file', 'timer']);
});

describe('the inbox runs', () => {
  function addFileSilently() {
    const inbox = { [`${recording.id}.json`]: JSON.stringify(recording) };
    phone.gateways.watch.link.updateState({ inbox });
  }

  test.each<[string, () => unknown]>([
    ['at start', () => phone.restartApp()],
    ['on a change', () => phone.gateways.watch.deliverFile('other.json', '')],
    ['on foreground', () => [false, true].forEach(phone.gateways.device.setForeground)],
    ['on pull', () => phone.store.dispatch(deviceApi.endpoints.syncNow.initiate())],
  ])('%s', async (_name, trigger) => {
    await phone.sync();
    addFileSilently();
    await trigger();
    await waitFor(() => expect(getLink().acknowledgedIds).toEqual([recording.id]));
  });
});
