import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, createThemedStyles, roundedCorners, spacing, type IconName } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyViewAction {
  label: string;
  onPress: () => void;
}

interface EmptyViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: EmptyViewAction;
  secondaryAction?: EmptyViewAction;
  /** Less padding and a smaller icon, for a section of a screen. */
  isCompact?: boolean;
}

export function EmptyView({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyViewProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
        <AppIcon name={icon} size={isCompact ? 24 : 32} color="primary" />
      </View>
      <AppText role="heading" variant={isCompact ? 'bodyStrong' : 'heading'} align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="secondaryText" align="center">
          {message}
        </AppText>
      )}
      {action && <Button size="small" style={styles.action} {...action} />}
      {secondaryAction && <Button size="small" variant="plain" {...secondaryAction} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: 56,
  },
  compactContainer: { paddingVertical: spacing.xl },
  iconCircle: {
    ...roundedCorners.full,
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyOpacity(colors.primary, 0.12),
  },
  compactIconCircle: { width: 56, height: 56, marginBottom: spacing.xs },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
