import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { DateTimePickerProps, PickerService } from '@/services/pickers';
import { createThemedStyles, MIN_TARGET_SIZE, roundedCorners, spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { formatWallClock, parseWallClock } from '@/utils/wallClock';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = ['00', '10', '15', '30', '45', '50'];

interface CellProps {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Cell({ text, label, columnCount, isSelected, isDisabled, onPress }: CellProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, { width: `${100 / columnCount}%` }, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

function Calendar({ value, minDate, maxDate, onChange }: DateTimePickerProps): ReactNode {
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(parseWallClock(value, 'date')));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  function renderStepper(unit: 'month' | 'year', monthCount: number): ReactNode {
    return (
      <View style={styles.stepper}>
        <IconButton
          icon="back"
          label={`Previous ${unit}`}
          color="primary"
          hasBackground={false}
          onPress={() => setMonth(addMonths(month, -monthCount))}
        />
        <AppText variant="bodyStrong">{formatInstant(month.getTime(), unit)}</AppText>
        <IconButton
          icon="chevronRight"
          label={`Next ${unit}`}
          color="primary"
          hasBackground={false}
          onPress={() => setMonth(addMonths(month, monthCount))}
        />
      </View>
    );
  }

  return (
    <View>
      <View style={styles.steppers}>
        {renderStepper('month', 1)}
        {renderStepper('year', 12)}
      </View>
      <View aria-hidden style={styles.grid}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText key={index} variant="caption" color="secondaryText" style={styles.weekday}>
            {initial}
          </AppText>
        ))}
      </View>
      <View style={[styles.grid, styles.days]}>
        <View style={{ width: `${((getISODay(month) - 1) * 100) / 7}%` }} />
        {days.map((day) => {
          const date = formatWallClock(day, 'date');
          return (
            <Cell
              key={date}
              text={String(day.getDate())}
              label={date}
              columnCount={7}
              isSelected={date === value}
              isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
    </View>
  );
}

function Clock({ value, onChange }: DateTimePickerProps): ReactNode {
  const styles = useStyles();
  const [hour, minute] = value.split(':');

  function renderGrid(unit: 'Hour' | 'Minute', choices: string[]): ReactNode {
    return (
      <View>
        <AppText variant="overline" color="secondaryText">
          {unit}
        </AppText>
        <View style={styles.grid}>
          {choices.map((choice) => {
            const time = unit === 'Hour' ? `${choice}:${minute}` : `${hour}:${choice}`;
            return (
              <Cell
                key={choice}
                text={choice}
                label={`${unit} ${choice}`}
                columnCount={6}
                isSelected={time === value}
                onPress={() => onChange(time)}
              />
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.clock}>
      {renderGrid('Hour', HOURS)}
      {renderGrid('Minute', MINUTES)}
    </View>
  );
}

function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.mode === 'date' ? <Calendar {...props} /> : <Clock {...props} />;
}

export const fakeDateTimePicker: PickerService<DateTimePickerProps> = {
  presentation: 'inline',
  Picker: FakeDateTimePicker,
};

const useStyles = createThemedStyles((colors) => ({
  steppers: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Six rows, so that the steppers stay in place from month to month.
  days: { height: 6 * MIN_TARGET_SIZE, alignContent: 'flex-start' },
  weekday: { flex: 1, paddingVertical: spacing.xs, textAlign: 'center' },
  cell: { height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    ...roundedCorners.full,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCircle: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
  clock: { gap: spacing.md },
}));
