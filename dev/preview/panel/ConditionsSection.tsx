import type { ReactElement } from 'react';

import type { Switches, SwitchState } from '@dev/standIns/switches';

import { Section } from './controls';
import { useObservable } from './hooks';

const SWITCH_LABELS: Record<keyof SwitchState, string> = {
  isLocationDenied: 'Location denied',
  isHealthDenied: 'Health denied',
  isGpsPoor: 'Poor GPS',
  isPhoneUnreachable: 'Phone out of the watch’s reach',
  isWatchAppMissing: 'Watch app missing',
  isOffline: 'Offline',
  isDiskFull: 'Storage full',
  isAdAvailable: 'Ad available',
};

const SWITCH_NAMES = Object.keys(SWITCH_LABELS) as (keyof SwitchState)[];

export function ConditionsSection({ switches }: { switches: Switches }): ReactElement {
  const state = useObservable(switches);
  return (
    <Section title="Conditions">
      <div>
        {SWITCH_NAMES.map(name => (
          <label key={name} className="row">
            {SWITCH_LABELS[name]}
            <input
              type="checkbox"
              role="switch"
              checked={state[name]}
              onChange={({ target }) => switches.updateState({ [name]: target.checked })}
            />
          </label>
        ))}
      </div>
    </Section>
  );
}
