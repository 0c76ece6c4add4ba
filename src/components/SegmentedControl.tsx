import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, roundedCorners, spacing } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  function selectSegment(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectSegment(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="detailStrong"
                color={isSelected ? 'background' : 'secondaryText'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { ...roundedCorners.full, flexDirection: 'row', backgroundColor: colors.fill },
  target: { ...roundedCorners.full, flex: 1, minHeight: MIN_TARGET_SIZE, padding: spacing.xs },
  segment: {
    ...roundedCorners.full,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
