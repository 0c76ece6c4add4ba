import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { roundedCorners, spacing, useThemeColors, type ColorName, type IconName } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const TONES = {
  info: { icon: 'info', color: 'primary' },
  success: { icon: 'checkCircle', color: 'success' },
  warning: { icon: 'alert', color: 'award' },
  error: { icon: 'alert', color: 'error' },
} as const satisfies Record<string, { icon: IconName; color: ColorName }>;

interface InlineMessageProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Buttons under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A notice inside the content. Sheets and modals use it for errors, because they cover toasts. */
export function InlineMessage({
  message,
  title,
  tone = 'info',
  icon,
  children,
  style,
}: InlineMessageProps): ReactNode {
  const colors = useThemeColors();

  return (
    <View style={[styles.container, { backgroundColor: colors.fill }, style]}>
      <AppIcon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="detailStrong">{title}</AppText>}
        <AppText variant="detail" role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {message}
        </AppText>
        {children !== undefined && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...roundedCorners.medium,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  content: { flex: 1, gap: spacing.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginLeft: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});
