import type { MatchChanges } from '@data/api/generated';
import { deviceApi } from '@data/device/deviceApi';
import { getLifetimeStats } from '@data/matches/lifetimeStats';
import { deleteMatch, trimMatch, updateMatch } from '@data/matches/matchCommands';
import {
  FIRST_PAGE_CURSOR,
  getMatchDetail,
  listMatches,
  type MatchCursor,
  type MatchListItem,
} from '@data/matches/matchQueries';
import { storeRecording } from '@data/matches/storeRecording';
import type { ProfileFields } from '@data/preferences/preferencesSlice';
import { signOut, startSession } from '@data/session/session';
import { startAppServices, type AppServices } from '@data/start';
import { createAppStore, getAppContext, type AppStore } from '@data/store';
import { DEMO_PROFILE, seedDevice } from '@dev/seedDevice';
import { UNREACHABLE_BACKEND, type Backend } from '@dev/standIns/network';
import type { MatchSettings, Recording, Trim } from '@domain/types';

import { signIn, type ApiClient } from './contract/harness';
import { createTestGateways, type TestGatewayOptions } from './createTestGateways';
import { createRecording, createRecordingId } from './factories/recording';
import { createFaultyBackend } from './fakes/faultyBackend';

const DAY_MS = 86_400_000;
const runningPhones = new Set<TestPhone>();

afterEach(() => {
  for (const phone of runningPhones) phone.stopApp();
});

/** A five-minute recording. Each `index` has its own id and is one day after the one before. */
export function createNumberedRecording(index: number, overrides: Partial<Recording> = {}) {
  return createRecording({
    id: createRecordingId(index),
    startedAt: new Date(Date.UTC(2020, 0, 1, 18) + index * DAY_MS).toISOString(),
    elapsedSec: 300,
    ...overrides,
  });
}

/** The first page of the account's backup, as the server holds it. */
export function readBackup(account: ApiClient) {
  return account.send<MatchChanges>('GET', '/matches/changes');
}

/** The app's data layer on one device, without its screens. It is stopped after each test. */
export class TestPhone {
  readonly network;
  readonly gateways;
  store!: AppStore;
  private services!: AppServices;

  constructor(
    private readonly backend: Backend,
    options: TestGatewayOptions,
  ) {
    this.network = createFaultyBackend(backend);
    this.gateways = createTestGateways({ ...options, backend: this.network });
  }

  /** A null `profile` starts a fresh installation. */
  static async start({
    profile = DEMO_PROFILE,
    ...options
  }: TestGatewayOptions & { profile?: ProfileFields | null } = {}) {
    const phone = new TestPhone(options.backend ?? UNREACHABLE_BACKEND, options);
    if (profile) await seedDevice(phone.gateways, { profile });
    await phone.startApp();
    return phone;
  }

  get context() {
    return getAppContext(this.store);
  }

  get state() {
    return this.store.getState();
  }

  async startApp() {
    this.store = createAppStore(this.gateways);
    this.services = startAppServices(this.store);
    runningPhones.add(this);
    await this.services.ready;
  }

  stopApp() {
    this.services.stop();
    runningPhones.delete(this);
  }

  async restartApp() {
    this.stopApp();
    await this.startApp();
  }

  /** Starts a session without waiting for its first sync. The result is a client of that session. */
  async beginSession(email?: string) {
    const account = await signIn(this.backend, { email });
    await startSession(this.context, account);
    return account;
  }

  async signIn(email?: string) {
    const account = await this.beginSession(email);
    await this.sync();
    return account;
  }

  async signOut() {
    await signOut(this.context);
    await this.sync();
  }

  /** Runs every worker and resolves with the error of the sync run, or null. */
  async sync() {
    const { inbox, sync, downloads, thumbnails } = this.context.workers;
    await inbox.requestRun();
    await sync.requestRun();
    await downloads.requestRun();
    const error = await sync.requestRun();
    await thumbnails.requestRun();
    return error;
  }

  setOffline(isOffline: boolean) {
    this.gateways.switches.updateState({ isOffline });
  }

  async deliverRecordings(...recordings: Recording[]) {
    recordings.forEach(this.gateways.watch.deliverRecording);
    await this.context.workers.inbox.requestRun();
  }

  importRecording(recording: Recording) {
    return storeRecording(this.context, { recording, source: 'import' });
  }

  updateMatch(id: string, changes: Partial<MatchSettings>) {
    return updateMatch(this.context, { id, changes });
  }

  trimMatch(id: string, trim: Trim | null) {
    return trimMatch(this.context, { id, trim });
  }

  deleteMatch(id: string) {
    return deleteMatch(this.context, id);
  }

  eraseDeviceData() {
    return this.store.dispatch(deviceApi.endpoints.eraseDeviceData.initiate()).unwrap();
  }

  async listMatches() {
    const matches: MatchListItem[] = [];
    let cursor: MatchCursor | null = FIRST_PAGE_CURSOR;
    while (cursor) {
      const page = await listMatches(this.context, cursor);
      matches.push(...page.matches);
      cursor = page.nextCursor;
    }
    return matches;
  }

  async listMatchIds() {
    return (await this.listMatches()).map(match => match.id);
  }

  async getDetail(id: string) {
    const detail = await getMatchDetail(this.context, id);
    if (!detail) throw new Error(`No visible match has id ${id}`);
    return detail;
  }

  async getMatch(id: string) {
    return (await this.getDetail(id)).match;
  }

  getLifetimeStats() {
    return getLifetimeStats(this.context);
  }
}
