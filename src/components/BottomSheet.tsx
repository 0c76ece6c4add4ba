import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, createThemedStyles, overlayColors } from '@/theme';

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Usually a `SheetContent`. */
  children: ReactNode;
}

/** A sheet that a control opens to pick a value. A sheet with its own flow is a route instead. */
export function BottomSheet({ isOpen, onClose, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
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
  },
}));
