import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components';

import type { ImportModel } from '../../hooks/useImportModel';
import { TaskProgress } from '../TaskProgress';

export function ImportFooter({
  phase,
  batch,
  picker,
}: Pick<ImportModel, 'phase' | 'batch' | 'picker'>): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const navigation = useNavigation();
  switch (phase.status) {
    case 'idle':
      return <Button icon="folder-open-outline" label={t('import.choose')} {...picker} />;
    case 'reading':
    case 'storing':
      return (
        <TaskProgress
          label={t(`import.${phase.status}`)}
          progress={phase.progress}
          onStop={() => batch.cancel()}
        />
      );
    case 'review': {
      const { readyCount: count, sport } = phase;
      const label =
        count === 1 && sport ? t(`import.confirm.${sport}`) : t('import.confirm.many', { count });
      return <Button label={label} onPress={() => batch.confirm()} />;
    }
    case 'done':
      return (
        <>
          {phase.counts.imported === 0 && (
            <Button variant="secondary" label={t('import.chooseOther')} {...picker} />
          )}
          <Button label={t('common:done')} onPress={navigation.goBack} />
        </>
      );
  }
}
