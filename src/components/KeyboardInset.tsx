import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

/**
 * Shrinks its child above the keyboard on Android, where an edge-to-edge window is not resized.
 * On iOS the scroll view adjusts its own insets.
 */
export function KeyboardInset({ children }: { children: ReactNode }): ReactNode {
  const headerHeight = use(HeaderHeightContext);

  if (Platform.OS !== 'android') {
    return children;
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
