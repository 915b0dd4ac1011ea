import { waitFor } from '@testing-library/react-native';

import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { invalidateMatches } from '../localApi';
import { matchesApi } from './matchesApi';
import { MATCH_PAGE_SIZE } from './matchQueries';

const { listMatches } = matchesApi.endpoints;
const recordings = Array.from({ length: MATCH_PAGE_SIZE + 1 }, (_, index) =>
  createNumberedRecording(index + 1, { elapsedSec: 120, trackPoints: [], hrSamples: [] }),
);
const oldest = recordings[0];
const newest = recordings[MATCH_PAGE_SIZE];
let phone: TestPhone;
let executeSpy: jest.SpyInstance;

function getLoadedMatches() {
  return listMatches
    .select()(phone.state)
    .data.pages.flatMap(page => page.matches);
}

function countPageReads() {
  return executeSpy.mock.calls.filter(([sql]) => sql.includes('(started_at_ms, id) <')).length;
}

beforeEach(async () => {
  phone = await TestPhone.start();
  await phone.deliverRecordings(...recordings);
  await phone.context.dispatch(listMatches.initiate());
  executeSpy = jest.spyOn(phone.context.gateways.database, 'execute');
});

test('an edit replaces its row without reading a page', async () => {
  await phone.updateMatch(newest.id, { title: 'Final' });

  await waitFor(() => expect(getLoadedMatches()[0].title).toBe('Final'));
  expect(countPageReads()).toBe(0);
});

test('an edit beyond the loaded pages reads no page', async () => {
  await phone.updateMatch(oldest.id, { title: 'First' });
  await phone.updateMatch(newest.id, { title: 'Final' });

  await waitFor(() => expect(getLoadedMatches()[0].title).toBe('Final'));
  expect([getLoadedMatches().length, countPageReads()]).toEqual([MATCH_PAGE_SIZE, 0]);
});

test('a changed start time reads the pages again', async () => {
  await phone.trimMatch(newest.id, { startSec: 30, endSec: 120, breaks: [] });

  await waitFor(() => expect(getLoadedMatches()[0].durationSec).toBe(90));
  expect(countPageReads()).toBe(1);
});

test('a changed row that no longer exists leaves the list', async () => {
  await phone.context.gateways.database.execute('DELETE FROM matches WHERE id = ?', [newest.id]);

  invalidateMatches(phone.context, [newest.id]);

  await waitFor(() => expect(getLoadedMatches()[MATCH_PAGE_SIZE - 1].id).toBe(oldest.id));
});

test('an edit survives a page that is loading at the same time', async () => {
  await Promise.all([
    phone.updateMatch(newest.id, { title: 'Final' }),
    phone.context.dispatch(listMatches.initiate(undefined, { direction: 'forward' })),
  ]);

  await waitFor(() => expect(getLoadedMatches()[0].title).toBe('Final'));
  expect(getLoadedMatches()).toHaveLength(recordings.length);
});
