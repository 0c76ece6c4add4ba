import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { FieldFrame, useFieldBoxStyles } from '@/components/FieldFrame';
import { Touchable } from '@/components/Touchable';
import { spacing, type IconName } from '@/theme';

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
  const boxStyles = useFieldBoxStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}, ${valueText || placeholder}`}
        onPress={openPicker}
        style={[boxStyles.box, styles.box, errorMessage !== undefined && boxStyles.invalid]}
      >
        <AppIcon name={icon} size={18} color="secondaryText" />
        <AppText color={valueText ? 'text' : 'secondaryText'} style={styles.value}>
          {valueText || placeholder}
        </AppText>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 51, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
