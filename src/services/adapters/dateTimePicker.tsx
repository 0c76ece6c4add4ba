import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps, PickerService } from '@/services/pickers';
import { useIsDarkTheme, useThemeColors } from '@/theme';
import { formatWallClock, parseWallClock } from '@/utils/wallClock';

interface NativePickerOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
}

function convertProps(props: DateTimePickerProps): NativePickerOptions {
  const { mode, value, minDate, maxDate, onChange } = props;
  return {
    mode,
    value: parseWallClock(value, mode),
    minimumDate: minDate ? parseWallClock(minDate, 'date') : undefined,
    maximumDate: maxDate ? endOfDay(parseWallClock(maxDate, 'date')) : undefined,
    onValueChange: (_event, date) => onChange(formatWallClock(date, mode)),
  };
}

function InlineDateTimePicker(props: DateTimePickerProps): ReactNode {
  const colors = useThemeColors();
  const isDarkTheme = useIsDarkTheme();

  return (
    <NativeDateTimePicker
      {...convertProps(props)}
      accessibilityLabel={props.title}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.primary}
      themeVariant={isDarkTheme ? 'dark' : 'light'}
      style={styles.inline}
    />
  );
}

/** The library's Android component opens its dialog again on a re-render, so this uses its API. */
function DateTimeDialog(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({ ...convertProps(props), onDismiss: props.onDismiss });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);

  return null;
}

export const deviceDateTimePicker: PickerService<DateTimePickerProps> =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DateTimeDialog }
    : { presentation: 'inline', Picker: InlineDateTimePicker };

const styles = StyleSheet.create({ inline: { alignSelf: 'center' } });
