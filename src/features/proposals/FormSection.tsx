import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme';

interface FormSectionProps {
  title: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FormSection({ title, errorMessage, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="footnote" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
