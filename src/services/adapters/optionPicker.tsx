import { Picker } from '@react-native-picker/picker';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { OptionPickerProps, PickerService } from '@/services/pickers';
import { fontFamilies, useThemeColors } from '@/theme';

const NO_VALUE = '';

function OptionWheel({ title, options, value, onChange }: OptionPickerProps): ReactNode {
  const colors = useThemeColors();

  return (
    <Picker
      accessibilityLabel={title}
      selectedValue={value ?? undefined}
      onValueChange={(nextValue) => onChange(nextValue)}
      itemStyle={{ color: colors.text, fontFamily: fontFamilies.semiBold }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

/** Android's dialog belongs to a spinner, which stays invisible because the app draws the control. */
function OptionDialog({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: OptionPickerProps): ReactNode {
  const pickerRef = useRef<Picker<string>>(null);

  useEffect(() => pickerRef.current?.focus(), []);

  return (
    <Picker
      ref={pickerRef}
      mode="dialog"
      prompt={title}
      accessibilityLabel={title}
      selectedValue={value ?? NO_VALUE}
      onValueChange={(nextValue) => onChange(nextValue)}
      onBlur={onDismiss}
      style={styles.hidden}
    >
      {/* A spinner always has a selection, and choosing the selected item reports no change. */}
      {value === null && <Picker.Item value={NO_VALUE} label={title} enabled={false} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

export const deviceOptionPicker: PickerService<OptionPickerProps> =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: OptionDialog }
    : { presentation: 'inline', Picker: OptionWheel };

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
