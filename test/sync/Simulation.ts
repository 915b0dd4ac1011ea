import { randomLcg } from 'd3-random';

import { updateSettings } from '@data/preferences/preferences';
import { loadRecording } from '@data/recordings/loadRecording';
import { generateRecording } from '@dev/demo/generateRecording';
import type { Backend } from '@dev/standIns/network';
import type { Recording } from '@domain/types';

import type { SignedInClient } from '../contract/harness';
import { createRecordingId } from '../factories/recording';
import { loseResponse, refuseConnection, respondWithError } from '../fakes/faultyBackend';
import { readBackup, TestPhone } from '../TestPhone';
import { syncPhones } from './phones';

const DELIVERY_PROBABILITY = 0.2;
const FAULT_PROBABILITY = 0.3;
const FAULTS = [loseResponse, refuseConnection, respondWithError(500, 'internal_error')];

/** Phones of one account act at random, without waiting for their syncs, over a faulty network. */
export class Simulation {
  account!: SignedInClient;
  private readonly phones: TestPhone[] = [];
  private readonly deliveries: { recording: Recording; phone: TestPhone }[] = [];
  private readonly deletedIds = new Set<string>();
  private stepCount = 0;

  private constructor(private readonly random: () => number) {}

  static async start(backend: Backend, seed: number, phoneCount: number) {
    const simulation = new Simulation(randomLcg(seed));
    const networkRandom = randomLcg(seed + 1000);
    while (simulation.phones.length < phoneCount) {
      const phone = await TestPhone.start({ backend });
      simulation.account = await phone.signIn(simulation.account?.email);
      await updateSettings(phone.context, { defaultVisibility: 'team' });
      phone.network.setFault('* /matches*', (forward, signal) => {
        const fault = FAULTS[Math.floor((networkRandom() / FAULT_PROBABILITY) * FAULTS.length)];
        return fault ? fault(forward, signal) : forward();
      });
      simulation.phones.push(phone);
    }
    return simulation;
  }

  async runStep() {
    const step = ++this.stepCount;
    const phone = this.pickItem(this.phones);
    if (this.deliveries.length === 0 || this.random() < DELIVERY_PROBABILITY) {
      const recording = this.generateNextRecording();
      this.deliveries.push({ recording, phone });
      return phone.deliverRecordings(recording);
    }
    const delivery = this.pickItem(this.deliveries);
    const { id } = delivery.recording;
    const runAction = this.pickItem<() => Promise<unknown>>([
      () => phone.updateMatch(id, { title: `Step ${step}` }),
      () => phone.updateMatch(id, { visibility: 'team' }),
      () => phone.updateMatch(id, { visibility: 'private' }),
      () => phone.trimMatch(id, { startSec: step % 20, endSec: 85, breaks: [] }),
      () => phone.deleteMatch(id).then(() => this.deletedIds.add(id)),
      () => delivery.phone.deliverRecordings(delivery.recording),
      () => phone.restartApp(),
      async () => phone.setOffline(true),
      async () => phone.setOffline(false),
      () => phone.context.workers.sync.requestRun(),
    ]);
    if (!(await phone.listMatchIds()).includes(id)) return;
    // A trim can need a download, and a deletion can arrive between the list and the action.
    await runAction().catch(error => expect(error.name).toBe('DataError'));
  }

  /** Ends the faults. Each match that was not deleted must then exist once, equal everywhere. */
  async expectConvergence() {
    for (const phone of this.phones) {
      phone.network.clearFaults();
      phone.setOffline(false);
    }
    await syncPhones(...this.phones);
    const expectedRecordings = this.deliveries
      .map(({ recording }) => recording)
      .filter(({ id }) => !this.deletedIds.has(id))
      .reverse();
    const expectedIds = expectedRecordings.map(({ id }) => id);
    const { matches: backedUpMatches } = await readBackup(this.account);
    expect(backedUpMatches.map(({ id }) => id).sort()).toEqual([...expectedIds].sort());

    const expectedMatches = expectedIds.map(id => {
      const { title, visibility, figures } = backedUpMatches.find(match => match.id === id)!;
      return { id, title, visibility, trim: figures.trim, syncState: 'synced' };
    });
    for (const phone of this.phones) {
      expect(await phone.listMatches()).toMatchObject(expectedMatches);
      const recordings = await Promise.all(expectedIds.map(id => loadRecording(phone.context, id)));
      expect(recordings).toEqual(expectedRecordings);
    }
  }

  /** The backup's matches without their revisions, by id. */
  async readMatches() {
    const { matches } = await readBackup(this.account);
    return new Map(matches.map(({ revision, ...match }) => [match.id, match]));
  }

  /** The nth recordings of all simulations have one id and start within a minute of each other. */
  private generateNextRecording() {
    const index = this.deliveries.length + 1;
    const offsetSec = Math.floor(this.random() * 60);
    return generateRecording({
      seed: this.stepCount,
      id: createRecordingId(index),
      startedAt: new Date(Date.UTC(2020, 0, index, 18, 0, offsetSec)).toISOString(),
      durationSec: 90,
      halfTimeSec: 0,
      intensity: this.random(),
    });
  }

  private pickItem<Item>(items: Item[]) {
    return items[Math.floor(this.random() * items.length)];
  }
}
