import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputInstance } from 'react-native';
import type { SearchBarProps } from 'react-native-screens';

import { AppIcon } from '@/components/AppIcon';
import { IconButton } from '@/components/IconButton';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  roundedCorners,
  spacing,
  textStyles,
  useThemeColors,
} from '@/theme';

type SearchTextEvent = Parameters<NonNullable<SearchBarProps['onChangeText']>>[0];

function createTextEvent(text: string): SearchTextEvent {
  return { nativeEvent: { text } } as SearchTextEvent;
}

export function PreviewSearchBar({
  ref,
  placeholder,
  onChangeText,
  onSearchButtonPress,
}: SearchBarProps): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const inputRef = useRef<TextInputInstance>(null);
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText?.(createTextEvent(nextText));
  }

  useImperativeHandle(ref, () => ({
    setText,
    clearText: () => setText(''),
    cancelSearch: () => changeText(''),
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
    toggleCancelButton: () => {},
  }));

  return (
    <View style={styles.field}>
      <AppIcon name="search" size={18} color="secondaryText" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => onSearchButtonPress?.(createTextEvent(text))}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="closeCircle"
          label="Clear text"
          color="secondaryText"
          hasBackground={false}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    ...roundedCorners.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingLeft: 14,
    backgroundColor: colors.fill,
  },
  input: { ...textStyles.body, flex: 1, minWidth: 0, height: MIN_TARGET_SIZE, color: colors.text },
}));
