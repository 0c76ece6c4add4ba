import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast from 'react-native-root-toast';

import { darkColors, roundedCorners, spacing } from '@/theme';

import { AppText } from './AppText';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
/** Distance from the bottom of the screen, which clears the tab bar. */
const BOTTOM_OFFSET = 104;

interface ToastAction {
  label: string;
  onPress: () => void;
}

let visibleToast: unknown;

function renderContent(message: string, action: ToastAction | undefined): ReactNode {
  return (
    <View style={styles.content}>
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppText variant="detailStrong" style={styles.action}>
          {action.label}
        </AppText>
      )}
    </View>
  );
}

/** Shows `message` in place of the previous toast. Pressing the toast runs `action`. */
export function showToast(message: string, action?: ToastAction): void {
  if (visibleToast) {
    Toast.hide(visibleToast);
  }
  AccessibilityInfo.announceForAccessibility(message);
  visibleToast = Toast.show(renderContent(message, action), {
    duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    position: -BOTTOM_OFFSET,
    opacity: 1,
    shadow: false,
    containerStyle: styles.container,
    onPress: action?.onPress,
  });
}

const styles = StyleSheet.create({
  container: {
    ...roundedCorners.large,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    backgroundColor: darkColors.separator,
    boxShadow: '0 6px 24px #00000059',
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  message: { flexShrink: 1, color: darkColors.text },
  action: { color: darkColors.primary },
});
