import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing, type IconName } from '@/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface IconLineProps {
  icon: IconName;
  text: string;
  isMuted?: boolean;
  onPress?: () => void;
}

/** One fact of a detail screen, such as its venue or date. */
export function IconLine({ icon, text, isMuted = false, onPress }: IconLineProps): ReactNode {
  const content = (
    <>
      <AppIcon name={icon} size={18} color={isMuted ? 'secondaryText' : 'primary'} />
      <AppText variant="detail" color={isMuted ? 'secondaryText' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </>
  );

  if (!onPress) {
    return <View style={styles.line}>{content}</View>;
  }
  return (
    <Touchable aria-label={text} onPress={() => onPress()} style={[styles.line, styles.target]}>
      {content}
      <AppIcon name="chevronRight" size={14} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The negative margin keeps the line as close to its neighbours as a line without a target.
  target: { minHeight: MIN_TARGET_SIZE, marginVertical: -spacing.md, paddingVertical: spacing.md },
  text: { flexShrink: 1 },
});
