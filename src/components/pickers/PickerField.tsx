import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, roundedCorners, spacing, type IconName } from '@/theme';

export interface PickerFieldProps {
  label: string;
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  errorMessage?: string;
  onPress: () => void;
}

/** A form field that shows a value and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  errorMessage,
  onPress,
}: PickerFieldProps): ReactNode {
  const styles = useStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <Touchable
        aria-label={`${label}, ${valueText || placeholder}`}
        onPress={openPicker}
        style={[styles.box, errorMessage !== undefined && styles.invalidBox]}
      >
        <AppIcon name={icon} size={18} color="secondaryText" />
        <AppText color={valueText ? 'text' : 'secondaryText'} style={styles.value}>
          {valueText || placeholder}
        </AppText>
      </Touchable>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="footnote" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    ...roundedCorners.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 51,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: colors.error },
  value: { flex: 1 },
}));
