import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@ui/shared/components';

import { useMatchText } from '../hooks/useMatchText';

export function PersonalBestMark(): ReactElement {
  const t = useMatchText();
  return (
    <View accessible role="img" aria-label={t('personalBest')}>
      <Icon name="trophy" size={16} color="warning" />
    </View>
  );
}
