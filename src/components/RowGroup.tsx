import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';

import {
  createThemedStyles,
  overlayColors,
  roundedCorners,
  spacing,
  useThemeColors,
  type ColorName,
  type IconName,
} from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RowGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of `GroupRow`s and `SwitchRow`s with separators, as in the system settings. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="secondaryText" style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={index}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <AppText variant="footnote" color="secondaryText" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

/** `children` is the row's value. With no description, it wraps under a label that needs the width. */
function RowLabel({
  label,
  description,
  icon,
  isDestructive = false,
  children,
}: PropsWithChildren<RowLabelProps>): ReactNode {
  const styles = useStyles();

  return (
    <>
      {icon && <AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={[styles.texts, description === undefined && styles.wrappingTexts]}>
        <View style={styles.label}>
          <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
          {description !== undefined && (
            <AppText variant="footnote" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </>
  );
}

interface GroupRowProps extends RowLabelProps {
  value?: string;
  valueColor?: ColorName;
  onPress?: () => void;
  /** The icon at the end of a pressable row. The default chevron means that a screen opens. */
  accessory?: IconName | null;
  isLoading?: boolean;
}

export function GroupRow({
  value,
  valueColor = 'secondaryText',
  onPress,
  accessory = 'chevronRight',
  isLoading = false,
  ...labelProps
}: GroupRowProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const label = [labelProps.label, value, labelProps.description].filter(Boolean).join(', ');
  const content = (
    <RowLabel {...labelProps}>
      {value !== undefined && (
        <AppText
          variant="detail"
          color={valueColor}
          numberOfLines={1}
          style={labelProps.description !== undefined && styles.narrowValue}
        >
          {value}
        </AppText>
      )}
    </RowLabel>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isLoading && <ActivityIndicator color={colors.secondaryText} />}
      {!isLoading && accessory && <AppIcon name={accessory} size={16} color="secondaryText" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();

  return (
    <Touchable
      role="switch"
      aria-label={labelProps.label}
      accessibilityHint={labelProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {/* The whole row is the press target, so the switch only displays the value. */}
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ true: colors.primary, false: colors.separator }}
          thumbColor={overlayColors.text}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  card: { ...roundedCorners.large, overflow: 'hidden', backgroundColor: colors.card },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.separator,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappingTexts: { flexWrap: 'wrap' },
  label: { flexGrow: 1, flexShrink: 1 },
  narrowValue: { flexShrink: 0, maxWidth: '50%' },
  switch: { pointerEvents: 'none' },
}));
