import { randomInt, randomLcg } from 'd3-random';

import { loadRecording } from '@data/recordings/loadRecording';

import { loseResponse, refuseConnection, respondWithError } from '../fakes/faultyBackend';
import { createNumberedRecording, readBackup, type TestPhone } from '../TestPhone';
import { startSignedInPhone, syncPhones } from './phones';

const PHONE_COUNT = 3;
const STEP_COUNT = 120;
const FAULT_PROBABILITY = 0.3;
const FAULTS = [loseResponse, refuseConnection, respondWithError(500, 'internal_error')];

/** Phones of one account act at random, without waiting for their syncs, over a faulty network. */
async function runSimulation(seed: number) {
  const random = randomLcg(seed);
  const pickItem = <Item>(items: Item[]) => items[randomInt.source(random)(items.length)()];
  const networkRandom = randomLcg(seed + 1000);
  const { phone: firstPhone, account } = await startSignedInPhone();
  const phones = [firstPhone];
  while (phones.length < PHONE_COUNT) phones.push((await startSignedInPhone(account.email)).phone);
  for (const { network } of phones) {
    network.setFault('* /matches*', (forward, signal) => {
      const fault = FAULTS[Math.floor((networkRandom() / FAULT_PROBABILITY) * FAULTS.length)];
      return fault ? fault(forward, signal) : forward();
    });
  }

  const deliveries = new Map<string, { index: number; phone: TestPhone }>();
  const deletedIds = new Set<string>();
  const createRecording = (index: number) => createNumberedRecording(index, { elapsedSec: 90 });

  async function deliverMatch(phone: TestPhone, index: number) {
    const recording = createRecording(index);
    deliveries.set(recording.id, { index, phone });
    await phone.deliverRecordings(recording);
  }

  const matchActions: ((phone: TestPhone, id: string, step: number) => Promise<unknown>)[] = [
    (phone, id, step) => phone.updateMatch(id, { title: `Step ${step}` }),
    (phone, id) => phone.updateMatch(id, { visibility: 'team' }),
    (phone, id) => phone.updateMatch(id, { visibility: 'private' }),
    (phone, id, step) => phone.trimMatch(id, { startSec: step % 20, endSec: 85, breaks: [] }),
    (phone, id) => phone.deleteMatch(id).then(() => deletedIds.add(id)),
    (_phone, id) => deliverMatch(deliveries.get(id)!.phone, deliveries.get(id)!.index),
    phone => phone.restartApp(),
    async phone => phone.setOffline(true),
    async phone => phone.setOffline(false),
    phone => phone.context.workers.sync.requestRun(),
  ];

  for (let step = 1; step <= STEP_COUNT; step++) {
    const phone = pickItem(phones);
    const id = pickItem([...deliveries.keys()]);
    const runAction = pickItem(matchActions);
    if (id === undefined || random() < 0.2) await deliverMatch(phone, step);
    else if ((await phone.listMatchIds()).includes(id)) {
      // A trim can need a download, and a deletion can arrive between the list and the action.
      await runAction(phone, id, step).catch(error => expect(error.name).toBe('DataError'));
    }
  }

  for (const phone of phones) {
    phone.network.clearFaults();
    phone.setOffline(false);
  }
  await syncPhones(...phones);
  const expectedRecordings = [...deliveries]
    .filter(([id]) => !deletedIds.has(id))
    .map(([, { index }]) => createRecording(index))
    .reverse();
  return { phones, account, expectedRecordings };
}

test.each([1, 2, 3, 4])(
  'under random faults no match is lost, duplicated or resurrected (seed %d)',
  async seed => {
    const { phones, account, expectedRecordings } = await runSimulation(seed);
    const expectedIds = expectedRecordings.map(({ id }) => id);
    const { matches: backedUpMatches } = await readBackup(account);
    expect(backedUpMatches.map(({ id }) => id).sort()).toEqual([...expectedIds].sort());

    const expectedMatches = expectedIds.map(id => {
      const { title, visibility, figures } = backedUpMatches.find(match => match.id === id)!;
      return { id, title, visibility, trim: figures.trim, syncState: 'synced' };
    });
    for (const phone of phones) {
      expect(await phone.listMatches()).toMatchObject(expectedMatches);
      const recordings = await Promise.all(expectedIds.map(id => loadRecording(phone.context, id)));
      expect(recordings).toEqual(expectedRecordings);
    }
  },
);
