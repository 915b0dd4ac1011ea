import { useState, type ReactElement } from 'react';

import type { WatchProfile } from '@data/gateways/watch';
import type { SwitchState } from '@dev/standIns/switches';
import { SPORTS, type Gender, type Sport } from '@domain/types';

import { Glyph } from '../panel/controls';

const SPORT_LABELS = { football: 'Football', futsal: 'Futsal' };
const RESTING_BPM = 72;

interface StartScreenProps {
  profile: WatchProfile | null;
  switches: SwitchState;
  queuedCount: number;
  onStart(sport: Sport, gender: Gender): void;
}

function getGpsLabel({ isLocationDenied, isGpsPoor }: SwitchState): string {
  if (isLocationDenied) return 'GPS off';
  return isGpsPoor ? 'Weak GPS' : 'GPS ready';
}

function getWarning({ profile, switches }: StartScreenProps): string | null {
  const { isLocationDenied, isHealthDenied, isGpsPoor } = switches;
  if (profile === null) return 'Set your profile on the phone';
  if (isLocationDenied && isHealthDenied) return 'Location and Health are off. Only time is recorded';
  if (isLocationDenied) return 'Location is off. No distance or speed';
  if (isGpsPoor) return 'You can start. Distance counts once GPS is ready';
  return isHealthDenied ? 'Health is off. No heart rate or calories' : null;
}

export function StartScreen(props: StartScreenProps): ReactElement {
  const { profile, switches, queuedCount, onStart } = props;
  const [selectedSport, setSelectedSport] = useState<Sport>('football');
  const isGpsReady = !switches.isLocationDenied && !switches.isGpsPoor;
  const warning = getWarning(props);
  return (
    <>
      <div className="watch-sports">
        {SPORTS.map(sport => (
          <button key={sport} aria-pressed={sport === selectedSport} onClick={() => setSelectedSport(sport)}>
            {SPORT_LABELS[sport]}
          </button>
        ))}
      </div>
      <div className="watch-row watch-sensors">
        <span>
          <Glyph name="crosshairs-gps" className={isGpsReady ? 'good' : 'warning'} /> {getGpsLabel(switches)}
        </span>
        <span>
          <Glyph name="heart" className="heart" /> {switches.isHealthDenied ? 'Off' : RESTING_BPM}
        </span>
      </div>
      {warning && <p className="watch-note warning">{warning}</p>}
      {queuedCount > 0 && switches.isPhoneUnreachable && (
        <p className="watch-note">
          {queuedCount} {queuedCount === 1 ? 'match' : 'matches'} waiting for your phone
        </p>
      )}
      <div className="watch-actions">
        <button disabled={profile === null} onClick={() => profile && onStart(selectedSport, profile.gender)}>
          Start
        </button>
      </div>
    </>
  );
}
