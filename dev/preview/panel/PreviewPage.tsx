import { useCallback, useState, type ReactElement } from 'react';

import iconUrl from '../../../assets/icon.svg';
import type { PreviewDevice } from '../phone/previewDevice';
import { WatchSimulator } from '../watch/WatchSimulator';
import { AccountsSection } from './AccountsSection';
import { ActivitySection } from './ActivitySection';
import { ConditionsSection } from './ConditionsSection';
import { Choice, Glyph, Section } from './controls';
import { MatchesSection } from './MatchesSection';

const PHONE_HEIGHTS: Record<number, number> = { 320: 568, 390: 844, 430: 932 };
const PHONE_WIDTHS = Object.keys(PHONE_HEIGHTS).map(Number);
const APPEARANCES = ['Light', 'Dark'] as const;

export function PreviewPage({ deviceName }: { deviceName: string }): ReactElement {
  const [device, setDevice] = useState<PreviewDevice>();
  const [width, setWidth] = useState(390);
  const [appearance, setAppearance] = useState(
    matchMedia('(prefers-color-scheme: dark)').matches ? 'Dark' : 'Light',
  );
  const otherDeviceName = deviceName === 'first' ? 'second' : 'first';

  const connectFrame = useCallback((frame: HTMLIFrameElement | null) => {
    frame?.addEventListener('deviceready', () => setDevice(frame.contentWindow?.device));
  }, []);

  return (
    <main>
      <div className="phone">
        {/* The color-scheme of a frame element sets prefers-color-scheme inside the frame. */}
        <iframe
          ref={connectFrame}
          title="Phone"
          src={`./phone.html?device=${encodeURIComponent(deviceName)}`}
          style={{ width, height: PHONE_HEIGHTS[width], colorScheme: appearance.toLowerCase() }}
        />
      </div>
      <div className="panel">
        <header>
          <img src={iconUrl} alt="" />
          <div>
            <h1>Mezzala preview</h1>
            <p className="hint">The {deviceName} phone, with stand-ins for its hardware</p>
          </div>
          <a className="button" href={`?device=${otherDeviceName}`} target="_blank">
            Open the {otherDeviceName} phone <Glyph name="open-in-new" />
          </a>
        </header>
        {device && (
          <div className="columns">
            <div className="column">
              <MatchesSection device={device} />
              <WatchSimulator gateways={device.gateways} />
              <ActivitySection gateways={device.gateways} />
            </div>
            <div className="column">
              <AccountsSection device={device} />
              <ConditionsSection switches={device.gateways.switches} />
              <Section title="Phone">
                <Choice
                  label="Appearance"
                  values={APPEARANCES}
                  value={appearance}
                  onChange={setAppearance}
                />
                <Choice label="Width" values={PHONE_WIDTHS} value={width} onChange={setWidth} />
                <button
                  className="button"
                  onClick={() =>
                    confirm('Delete everything that this phone and its watch store?') &&
                    void device.resetDevice()
                  }
                >
                  <Glyph name="restore" /> Reset to a fresh install
                </button>
              </Section>
            </div>
          </div>
        )}
      </div>
    </main>
  );
}
