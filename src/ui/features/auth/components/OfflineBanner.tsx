import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@ui/shared/components';

export function OfflineBanner({ body }: { body: string }): ReactElement {
  const { t } = useTranslation('auth');
  return <Banner icon="wifi-off" title={t('offline.title')} body={body} />;
}
