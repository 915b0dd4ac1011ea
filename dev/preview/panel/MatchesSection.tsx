import { gunzipSync, strFromU8 } from 'fflate';
import type { ReactElement } from 'react';

import { SEASON_MATCH_COUNT } from '@dev/demo/season';

import type { PreviewDevice } from '../phone/previewDevice';
import { Glyph, Section } from './controls';
import { useObservable, useTask } from './hooks';

export function MatchesSection({ device }: { device: PreviewDevice }): ReactElement {
  const { isBusy, errorMessage, runTask } = useTask();
  const queuedCount = Object.keys(useObservable(device.gateways.watch.link).outbox).length;

  async function deliverFiles(files: File[]): Promise<void> {
    for (const file of files) {
      const bytes = new Uint8Array(await file.arrayBuffer());
      const text = strFromU8(file.name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
      device.gateways.watch.deliverFile(file.name.replace(/\.gz$/, ''), text);
    }
  }

  return (
    <Section title="Matches" errorMessage={errorMessage}>
      <button
        className="button primary"
        disabled={isBusy}
        onClick={() => runTask(device.loadDemoSeason)}
      >
        <Glyph name="soccer" /> Load demo season
      </button>
      <p className="hint" role="status">
        {queuedCount > 0
          ? `Matches on their way to the phone: ${queuedCount}`
          : `Skips onboarding and adds ${SEASON_MATCH_COUNT} matches.`}
      </p>
      <label className="button">
        <Glyph name="tray-arrow-down" /> Deliver a recording file
        <input
          type="file"
          accept=".json,.gz"
          multiple
          onChange={({ target }) => {
            const files = Array.from(target.files ?? []);
            // An unchanged selection fires no event, which would prevent a second delivery.
            target.value = '';
            runTask(() => deliverFiles(files));
          }}
        />
      </label>
    </Section>
  );
}
