import { useState, type ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { fontFamilies } from '@/theme';

import { DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from './fieldSchemas';

interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  autoFocus?: boolean;
  returnKeyType?: 'go' | 'next' | 'done';
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.code')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="go"
      style={styles.code}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      label={isNew ? t('auth.fields.newPassword') : t('auth.fields.password')}
      hint={isNew ? t('auth.fields.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eyeOff' : 'eye'}
          label={isVisible ? t('auth.fields.hidePassword') : t('auth.fields.showPassword')}
          color="secondaryText"
          hasBackground={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.displayName')}
      hint={t('auth.fields.displayNameHint', DISPLAY_NAME_LENGTH)}
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.semiBold, fontSize: 22, letterSpacing: 4, textAlign: 'center' },
});
