import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@ui/shared/components';
import { createThemedStyles, radii } from '@ui/shared/theme';

interface DateTileProps {
  instant: string;
  isMuted?: boolean;
}

export function DateTile({ instant, isMuted = false }: DateTileProps): ReactElement {
  const styles = useStyles();
  const color = isMuted ? 'secondary' : 'onAccentSoft';
  return (
    <View style={[styles.tile, isMuted && styles.muted]}>
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {format(instant, 'EEE')}
      </AppText>
      <AppText variant="figureSmall" color={color}>
        {format(instant, 'd')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 4,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
  muted: { backgroundColor: colors.background },
}));
