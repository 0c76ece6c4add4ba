import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, roundedCorners, spacing, type ThemeColors } from '@/theme';

import type { ItemAction } from './itemActions';

interface ActionBarProps {
  actions: ItemAction[];
  /** The viewer is dark in both themes, so the caller chooses the palette. */
  colors: ThemeColors;
  isDisabled: boolean;
}

/** A row of labelled icon buttons. */
export function ActionBar({ actions, colors, isDisabled }: ActionBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {actions.map((action) => {
        const color = action.isDestructive ? colors.error : colors.text;
        const isActionDisabled = isDisabled || Boolean(action.isDisabled);
        return (
          <Touchable
            key={action.label}
            aria-label={action.menuLabel ?? action.label}
            disabled={isActionDisabled}
            onPress={() => action.onPress()}
            style={[styles.button, isActionDisabled && styles.disabled]}
          >
            <AppIcon name={action.icon} size={22} tintColor={color} />
            <AppText variant="caption" align="center" maxFontSizeMultiplier={1.3} style={{ color }}>
              {action.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  button: {
    ...roundedCorners.medium,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: MIN_TARGET_SIZE,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.35 },
});
