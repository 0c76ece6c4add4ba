import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCloseScreen } from '@/components/useCloseScreen';
import { createThemedStyles, roundedCorners } from '@/theme';

interface PreviewSheetProps {
  detents: number[] | 'fitToContents';
  children: ReactNode;
}

export function PreviewSheet({ detents, children }: PreviewSheetProps): ReactNode {
  const styles = useStyles();
  const closeScreen = useCloseScreen();

  return (
    <View style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label="Dismiss sheet"
        onPress={closeScreen}
        style={styles.dismissArea}
      />
      <View
        role="dialog"
        style={[
          styles.sheet,
          detents !== 'fitToContents' && { height: `${Math.max(...detents) * 100}%` },
        ]}
      >
        {children}
        <View style={styles.grabber} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: '#0000008C' },
  dismissArea: { flex: 1 },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
  grabber: {
    ...roundedCorners.full,
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    width: 36,
    height: 5,
    opacity: 0.5,
    backgroundColor: colors.secondaryText,
  },
}));
