import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { ConfirmationRequest, DialogService } from '@/services/system';
import { createThemedStyles, spacing } from '@/theme';

import { createFakeStore } from './createFakeStore';

interface OpenDialog extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

const useFakeDialogStore = createFakeStore<{ dialog: OpenDialog | null }>('dialogs', {
  dialog: null,
});

export const fakeDialogs: DialogService = {
  confirm: (request) =>
    new Promise((resolve) => useFakeDialogStore.setState({ dialog: { ...request, resolve } })),
};

/** Draws the open dialog in the style of an iOS alert. */
export function FakeDialogHost(): ReactNode {
  const styles = useStyles();
  const dialog = useFakeDialogStore((state) => state.dialog);

  function answerDialog(isConfirmed: boolean): void {
    useFakeDialogStore.setState({ dialog: null });
    dialog?.resolve(isConfirmed);
  }

  if (!dialog) {
    return null;
  }
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <View role="alertdialog" testID="dialog" style={styles.dialog}>
          <AppText variant="bodyStrong">{dialog.title}</AppText>
          <AppText variant="detail" color="secondaryText" style={styles.message}>
            {dialog.message}
          </AppText>
          <Button
            size="small"
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            label={dialog.confirmLabel}
            onPress={() => answerDialog(true)}
          />
          <Button
            size="small"
            variant="secondary"
            label={dialog.cancelLabel ?? 'Cancel'}
            onPress={() => answerDialog(false)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#0000008C',
  },
  dialog: {
    width: 290,
    gap: spacing.sm,
    padding: 20,
    borderRadius: 28,
    backgroundColor: colors.card,
  },
  message: { marginBottom: spacing.sm },
}));
