import { createRoot } from 'react-dom/client';

import { PreviewPage } from './PreviewPage';

const deviceName = new URLSearchParams(location.search).get('device') ?? 'first';

createRoot(document.getElementById('root') as HTMLElement).render(
  <PreviewPage deviceName={deviceName} />,
);
