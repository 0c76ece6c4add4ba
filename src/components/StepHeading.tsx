import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

export function StepHeading({ title, message }: { title: string; message?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
