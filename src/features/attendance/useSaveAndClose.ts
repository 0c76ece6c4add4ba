import { useCloseScreen } from '@/components/useCloseScreen';
import { useDiscardGuard } from '@/components/useDiscardGuard';

/** Guards unsaved changes, and returns the function that closes the screen after a save. */
export function useSaveAndClose(hasUnsavedChanges: boolean): () => void {
  const closeScreen = useCloseScreen();
  const allowClose = useDiscardGuard(hasUnsavedChanges);

  return () => {
    allowClose();
    closeScreen();
  };
}
