import { useState, type ReactElement } from 'react';

import { Choice, Section } from '../panel/controls';
import { useObservable } from '../panel/hooks';
import type { PreviewGateways } from '../phone/createPreviewGateways';
import { LiveScreen } from './LiveScreen';
import { StartScreen } from './StartScreen';
import { SummaryScreen } from './SummaryScreen';
import { useWatchSimulator } from './useWatchSimulator';

const DURATIONS_MIN = [20, 45, 90];
const SPEED_FACTORS = [1, 60, 600];

export function WatchSimulator({ gateways }: { gateways: PreviewGateways }): ReactElement {
  const [durationMin, setDurationMin] = useState(20);
  const [speedFactor, setSpeedFactor] = useState(60);
  const switches = useObservable(gateways.switches);
  const { profile, outbox } = useObservable(gateways.watch.link);
  const { state, ...actions } = useWatchSimulator(gateways, { durationMin, speedFactor });

  function renderScreen(): ReactElement {
    if (switches.isWatchAppMissing) {
      return <p className="watch-message">Mezzala is not installed on this watch</p>;
    }
    switch (state.screen) {
      case 'start':
        return (
          <StartScreen
            profile={profile}
            switches={switches}
            queuedCount={Object.keys(outbox).length}
            onStart={actions.startMatch}
          />
        );
      case 'live':
        return (
          <LiveScreen
            session={state.session}
            onTogglePause={actions.toggleMatchPause}
            onEnd={actions.endMatch}
          />
        );
      case 'summary':
        return (
          <SummaryScreen
            recording={state.recording}
            isQueued={state.recording.id in outbox}
            onDone={actions.closeSummary}
          />
        );
    }
  }

  return (
    <Section title="Watch">
      <div className="watch-case">
        <div className="watch-screen" role="group" aria-label="Watch screen">
          {renderScreen()}
        </div>
      </div>
      <Choice
        label="Length"
        values={DURATIONS_MIN}
        value={durationMin}
        formatValue={value => `${value} min`}
        isDisabled={state.screen === 'live'}
        onChange={setDurationMin}
      />
      <Choice
        label="Speed"
        values={SPEED_FACTORS}
        value={speedFactor}
        formatValue={value => `${value}×`}
        onChange={setSpeedFactor}
      />
    </Section>
  );
}
