import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE, roundedCorners, spacing } from '@/theme';

import type { ItemAction } from './itemActions';

interface ActionBarProps {
  actions: ItemAction[];
  isDisabled: boolean;
}

/** A row of labelled icon buttons. */
export function ActionBar({ actions, isDisabled }: ActionBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      {actions.map((action) => {
        const color = action.isDestructive ? 'error' : 'text';
        const isActionDisabled = isDisabled || Boolean(action.isDisabled);
        return (
          <Touchable
            key={action.label}
            aria-label={action.menuLabel ?? action.label}
            disabled={isActionDisabled}
            onPress={() => action.onPress()}
            style={[styles.button, isActionDisabled && styles.disabled]}
          >
            <AppIcon name={action.icon} size={22} color={color} />
            <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.3}>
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
