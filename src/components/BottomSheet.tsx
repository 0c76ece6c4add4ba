import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, createThemedStyles, overlayColors } from '@/theme';

const IOS_DISMISSAL_MS = 600;

/** iOS refuses to present a modal while another one is closing. */
export function runAfterDismissal(openSheet: () => void): void {
  setTimeout(openSheet, Platform.OS === 'ios' ? IOS_DISMISSAL_MS : 0);
}

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Usually a `SheetContent`. */
  children: ReactNode;
}

function SheetFrame({ onClose, children }: Omit<BottomSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        style={styles.dismissArea}
      />
      <View style={[styles.sheet, Platform.OS === 'ios' && { paddingBottom: insets.bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A sheet that a control opens to pick a value. A sheet with its own flow is a route instead. */
export function BottomSheet({ isOpen, onClose, children }: BottomSheetProps): ReactNode {
  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* The screen's insets include the tab bar, which the modal covers. */}
      <SafeAreaProvider>
        <SheetFrame onClose={onClose}>{children}</SheetFrame>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: applyOpacity(overlayColors.backdrop, 0.55) },
  dismissArea: { flex: 1, minHeight: 72 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
}));
