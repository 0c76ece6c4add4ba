import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme';

export function CenteredScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
