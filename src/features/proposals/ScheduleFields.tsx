import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/pickers/DateTimeField';
import { spacing } from '@/theme';

import { FormSection } from './FormSection';
import type { EventFormControl } from './useEventForm';

interface ScheduleFieldProps {
  control: EventFormControl;
  name: 'startDate' | 'endDate' | 'startTime' | 'endTime';
  label: string;
  minDate?: string;
}

function ScheduleField({ control, name, label, minDate }: ScheduleFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const isDate = name === 'startDate' || name === 'endDate';

  return (
    <View style={isDate ? styles.dateField : styles.timeField}>
      <DateTimeField
        mode={isDate ? 'date' : 'time'}
        label={label}
        placeholder={t(isDate ? 'proposals.schedule.chooseDate' : 'proposals.schedule.chooseTime')}
        value={field.value || null}
        minDate={minDate || null}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </View>
  );
}

export function ScheduleFields({ control }: { control: EventFormControl }): ReactNode {
  const { t } = useTranslation();
  const [type, startDate, endDate] = useWatch({ control, name: ['type', 'startDate', 'endDate'] });
  const { field: startTime } = useController({ control, name: 'startTime' });
  const { field: endTime } = useController({ control, name: 'endTime' });
  const hasEndDate = type === 'festival' || endDate !== '';
  const isSingleDay = endDate === '' || endDate === startDate;
  const isOvernight = isSingleDay && endTime.value !== '' && endTime.value < startTime.value;

  function clearTimes(): void {
    endTime.onChange('');
    startTime.onChange('');
  }

  return (
    <FormSection title={t('proposals.schedule.title')}>
      <View style={styles.row}>
        <ScheduleField
          control={control}
          name="startDate"
          label={t(hasEndDate ? 'proposals.schedule.startDate' : 'proposals.schedule.date')}
        />
        {hasEndDate && (
          <ScheduleField
            control={control}
            name="endDate"
            label={t('proposals.schedule.endDate')}
            minDate={startDate}
          />
        )}
      </View>
      <View style={styles.row}>
        <ScheduleField
          control={control}
          name="startTime"
          label={t('proposals.schedule.startTime')}
        />
        <ScheduleField control={control} name="endTime" label={t('proposals.schedule.endTime')} />
      </View>
      <View style={styles.hintRow}>
        <AppText variant="footnote" color="secondaryText" style={styles.hint}>
          {t(isOvernight ? 'proposals.schedule.overnightHint' : 'proposals.schedule.hint')}
        </AppText>
        {(startTime.value !== '' || endTime.value !== '') && (
          <Button
            variant="plain"
            size="small"
            label={t('proposals.schedule.clearTimes')}
            onPress={clearTimes}
          />
        )}
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  dateField: { flexGrow: 1, flexBasis: 170 },
  timeField: { flex: 1 },
  hintRow: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
});
