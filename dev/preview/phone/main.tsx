import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { AppRoot } from '@ui/app/AppRoot';

import { createPreviewDevice } from './previewDevice';

const deviceName = new URLSearchParams(location.search).get('device') ?? 'first';
const root = createRoot(document.getElementById('root') as HTMLElement);

/** Waits for exclusive use of the device: two pages would overwrite each other's database. */
async function lockDevice(): Promise<void> {
  const noticeTimer = setTimeout(
    () => root.render(<p className="notice">This phone is open in another window.</p>),
    1000,
  );
  await new Promise<void>(resolve => {
    void navigator.locks.request(`mezzala/${deviceName}`, () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
  clearTimeout(noticeTimer);
}

await lockDevice();
const device = await createPreviewDevice(deviceName);

function renderApp({ isRunning }: { isRunning: boolean }): void {
  flushSync(() => root.render(isRunning ? <AppRoot gateways={device.gateways} /> : null));
}

renderApp(device.process.getState());
device.process.subscribe(renderApp);
window.device = device;
window.frameElement?.dispatchEvent(new Event('deviceready'));
