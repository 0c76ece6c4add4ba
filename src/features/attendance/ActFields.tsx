import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme';

import { MAX_NAME_LENGTH, type PrivateEventValues } from './privateEventValues';

export function ActFields({ control }: { control: Control<PrivateEventValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'acts' });

  return (
    <View style={styles.fields}>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`acts.${index}.name`}
          label={
            index === 0
              ? t('attendance.privateShow.artist')
              : t('attendance.privateShow.otherAct', { number: index + 1 })
          }
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          trailing={
            fields.length > 1 && (
              <View style={styles.removeButton}>
                <IconButton
                  icon="closeCircle"
                  color="secondaryText"
                  hasBackground={false}
                  label={t('attendance.privateShow.removeAct', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            )
          }
        />
      ))}
      <Button
        variant="plain"
        size="small"
        icon="add"
        label={t('attendance.privateShow.addAct')}
        onPress={() => append({ name: '' })}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  removeButton: { marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
