import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Player } from '@data/api/generated';
import { Avatar } from '@ui/shared/components';
import { createThemedStyles, radii } from '@ui/shared/theme';

export function AvatarStack({ players }: { players: Player[] }): ReactElement | null {
  const styles = useStyles();
  if (players.length === 0) return null;
  return (
    <View style={styles.stack}>
      {players.map(player => (
        <View key={player.userId} style={styles.ring}>
          <Avatar name={player.displayName} size={30} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: { flexDirection: 'row', marginLeft: -2, paddingRight: 5 },
  ring: { marginRight: -5, padding: 2, borderRadius: radii.round, backgroundColor: colors.surface },
}));
