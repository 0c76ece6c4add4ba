import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Artwork } from '@/components/Artwork';
import { overlayColors, roundedCorners, spacing, type IconName } from '@/theme';

export function StepIllustration({ icon }: { icon: IconName }): ReactNode {
  return (
    <View style={styles.frame}>
      <Artwork seed={icon} name="" />
      <AppIcon name={icon} size={64} tintColor={overlayColors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...roundedCorners.large,
    overflow: 'hidden',
    aspectRatio: 1.9,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xl,
  },
});
