import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { createThemedStyles, spacing, textStyles, useThemeColors, type IconName } from '@/theme';

import { AppIcon } from './AppIcon';
import { FieldFrame, useFieldBoxStyles } from './FieldFrame';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  errorMessage,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} errorMessage={errorMessage}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, hasError && boxStyles.invalid]}>
        {icon && <AppIcon name={icon} size={18} color="secondaryText" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: spacing.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
}));
