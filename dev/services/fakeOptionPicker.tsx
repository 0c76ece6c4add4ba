import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { OptionPickerProps, PickerService } from '@/services/pickers';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';

function FakeOptionPicker({ title, options, value, onChange }: OptionPickerProps): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView role="radiogroup" aria-label={title} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
              {option.label}
            </AppText>
            {isSelected && <AppIcon name="check" color="primary" />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export const fakeOptionPicker: PickerService<OptionPickerProps> = {
  presentation: 'inline',
  Picker: FakeOptionPicker,
};

const useStyles = createThemedStyles((colors) => ({
  list: { maxHeight: 264 },
  option: {
    ...roundedCorners.medium,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  selectedOption: { backgroundColor: colors.fill },
  label: { flex: 1 },
}));
