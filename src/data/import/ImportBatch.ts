import { least } from 'd3-array';

import type { Sport } from '@domain/types';

import type { AppContext } from '../context';
import type { InputFile } from '../gateways/files';
import { notifyMatchesChanged } from '../matches/notifyMatchesChanged';
import { commitRecording } from '../matches/storeRecording';
import { decodeRecording } from '../recordings/codec';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import type { DraftItem, ImportItem, ImportItemState } from './importItem';
import type { ImportFormat } from './parseImportFile';
import { readImportFile } from './readImportFile';

/** The first stored copy of a session is kept, so formats with more sensor data go first. */
const FORMAT_ORDER: ImportFormat[] = ['json', 'fit', 'tcx', 'gpx'];

export interface ImportBatchState {
  items: readonly ImportItem[];
  /** The number of files in the last confirmation. */
  confirmedCount: number;
  /** The archive that the player is asked to restore. */
  openArchive: InputFile | null;
}

const EMPTY_STATE: ImportBatchState = { items: [], confirmedCount: 0, openArchive: null };

/**
 * The files of one visit to the Import screen. Each is read, waits for `confirm`, and is stored.
 * Files are processed one at a time, so only one is in memory. The state holds file handles and
 * byte arrays, which is why it is not in the Redux store.
 */
export class ImportBatch {
  private state = EMPTY_STATE;
  private readonly listeners = new Set<() => void>();
  private nextKey = 0;
  private isProcessing = false;
  /** Ends the wait for the current file, which a cloud provider can take minutes to deliver. */
  private abandonRead: (() => void) | null = null;

  constructor(private readonly context: AppContext) {}

  readonly getState = (): ImportBatchState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  addFiles(files: readonly InputFile[]): void {
    this.updateState({ items: [...this.state.items, ...this.createItems(files)] });
    void this.processItems();
  }

  /** Sets the sport of one waiting file, or of all if `key` is omitted. */
  setSport(sport: Sport, key?: number): void {
    this.mapItems(item =>
      item.status === 'ready' && (key ?? item.key) === item.key
        ? { ...item, draft: { ...item.draft, sport } }
        : item,
    );
  }

  removeItem(key: number): void {
    this.updateState({ items: this.state.items.filter(item => item.key !== key) });
  }

  confirm(): void {
    const confirmedCount = this.state.items.filter(item => 'draft' in item).length;
    this.updateState({ confirmedCount });
    this.mapItems(item =>
      item.status === 'ready' ? { ...item, status: 'confirmed', error: undefined } : item,
    );
    void this.processItems();
  }

  /** Unread files are skipped, and confirmed ones wait for a new confirmation. */
  cancel(): void {
    this.abandonRead?.();
    this.mapItems(item => {
      if (item.status === 'queued') return { key: item.key, name: item.name, status: 'cancelled' };
      return item.status === 'confirmed' ? { ...item, status: 'ready' } : item;
    });
  }

  setOpenArchive(openArchive: InputFile | null): void {
    this.updateState({ openArchive });
  }

  /** Stops after the current file and forgets every item. Stored matches stay. */
  clear(): void {
    this.abandonRead?.();
    this.updateState(EMPTY_STATE);
  }

  private updateState(changes: Partial<ImportBatchState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach(listener => listener());
  }

  private mapItems(getReplacement: (item: ImportItem) => ImportItem | ImportItem[]): void {
    this.updateState({ items: this.state.items.flatMap(getReplacement) });
  }

  private createItems(files: readonly InputFile[]): ImportItem[] {
    return files.map(file => ({ key: this.nextKey++, name: file.name, status: 'queued', file }));
  }

  private async processItems(): Promise<void> {
    if (this.isProcessing) return;
    this.isProcessing = true;
    for (;;) {
      await yieldToEventLoop();
      const queuedItem = this.state.items.find(item => item.status === 'queued');
      if (this.findConfirmedItem()) await this.storeConfirmedItems();
      else if (queuedItem?.status === 'queued') await this.readItem(queuedItem, queuedItem.file);
      else break;
    }
    this.isProcessing = false;
  }

  private findConfirmedItem(): DraftItem | undefined {
    return least(
      this.state.items.filter((item): item is DraftItem => item.status === 'confirmed'),
      item => FORMAT_ORDER.indexOf(item.draft.format),
    );
  }

  private async storeConfirmedItems(): Promise<void> {
    for (let item = this.findConfirmedItem(); item; item = this.findConfirmedItem()) {
      await this.storeItem(item);
      await yieldToEventLoop();
    }
    notifyMatchesChanged(this.context);
  }

  private async readItem(queuedItem: ImportItem, file: InputFile): Promise<void> {
    const abandonment = new Promise<null>(resolve => (this.abandonRead = () => resolve(null)));
    const result = await Promise.race([readImportFile(this.context, file), abandonment]);
    if (result === null) return;
    const { key, name } = queuedItem;
    const replacement =
      result.status === 'unpacked' ? this.createItems(result.files) : { key, name, ...result };
    this.mapItems(item => (item === queuedItem ? replacement : item));
    if (result.status === 'archive' && this.state.items.length === 1) this.setOpenArchive(file);
  }

  private async storeItem({ key, name, session, draft }: DraftItem): Promise<void> {
    let result: ImportItemState;
    try {
      const recording = { ...decodeRecording(draft.recordingBytes), sport: draft.sport };
      await yieldToEventLoop();
      const { status, matchId } = await commitRecording(this.context, {
        recording,
        source: 'import',
      });
      result = { status: status === 'duplicate' ? 'duplicate' : 'imported', session, matchId };
    } catch (error) {
      result = { status: 'ready', session, draft, error };
    }
    this.mapItems(item => (item.key === key ? { key, name, ...result } : item));
  }
}
