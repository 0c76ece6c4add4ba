import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A coloured line above the title, such as a date. */
  overline?: string;
  overlineColor?: ColorName;
  details?: string;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. `trailingLabel` describes it. */
  trailing?: ReactNode;
  trailingLabel?: string;
  /** A control beside the row, with its own press target. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A full-width row: picture, coloured date, bold title and details. One screen reader item. */
export function ListRow({
  title,
  overline,
  overlineColor = 'primary',
  details,
  leading,
  trailing,
  trailingLabel,
  action,
  onPress,
  onLongPress,
}: ListRowProps): ReactNode {
  // Larger text gets more lines, so that it shows as much as the default size does.
  const lineCount = Math.ceil(useWindowDimensions().fontScale);
  const label = [title, overline, details, trailingLabel].filter(Boolean).join(', ');
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {Boolean(overline) && (
          <AppText variant="label" color={overlineColor} numberOfLines={lineCount}>
            {overline}
          </AppText>
        )}
        <AppText variant="bodyStrong" numberOfLines={2 * lineCount}>
          {title}
        </AppText>
        {Boolean(details) && (
          <AppText variant="detail" color="secondaryText" numberOfLines={lineCount}>
            {details}
          </AppText>
        )}
      </View>
      {Boolean(trailing) && <View>{trailing}</View>}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          aria-label={label}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  action: { marginLeft: -spacing.sm, paddingRight: spacing.lg },
});
