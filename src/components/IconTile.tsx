import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, roundedCorners, type ColorName, type IconName } from '@/theme';

import { AppIcon } from './AppIcon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

/** The leading picture of a row that has no artwork, such as a city or a venue. */
export function IconTile({ icon, color = 'secondaryText' }: IconTileProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.tile}>
      <AppIcon name={icon} size={21} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    ...roundedCorners.medium,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));
