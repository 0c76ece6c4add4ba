import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { AppText } from './AppText';

const MAX_HEIGHT_FRACTION = 0.85;

interface SheetTitleProps {
  title: string;
  message?: string;
}

export function SheetTitle({ title, message }: SheetTitleProps): ReactNode {
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="detail" color="secondaryText">
          {message}
        </AppText>
      )}
    </View>
  );
}

interface SheetContentProps extends Partial<SheetTitleProps> {
  children: ReactNode;
}

/** The padded body of a sheet that is as tall as its content. It scrolls when it has to. */
export function SheetContent({ title, message, children }: SheetContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // iOS adds the bottom inset to a content-sized sheet by itself.
  const paddingBottom = spacing.lg + (Platform.OS === 'ios' ? 0 : insets.bottom);

  return (
    <View style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}>
      <ScrollView
        alwaysBounceVertical={false}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {title !== undefined && <SheetTitle title={title} message={message} />}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxl, gap: spacing.lg },
  title: { gap: spacing.xs },
});
