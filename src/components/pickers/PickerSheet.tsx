import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { SheetContent } from '@/components/SheetContent';
import type { PickerProps, PickerService } from '@/services/pickers';

interface PickerSheetProps {
  presentation: PickerService<unknown>['presentation'];
  title: string;
  initialValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
  renderPicker: (props: PickerProps & { value: string }) => ReactNode;
}

/** Presents a picker while mounted: as the system's dialog, or in a sheet that Done confirms. */
export function PickerSheet({
  presentation,
  title,
  initialValue,
  onSelect,
  onClose,
  renderPicker,
}: PickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);

  function confirmValue(confirmedValue: string): void {
    onClose();
    onSelect(confirmedValue);
  }

  if (presentation === 'dialog') {
    return renderPicker({ title, value, onChange: confirmValue, onDismiss: onClose });
  }
  return (
    <BottomSheet isOpen onClose={onClose}>
      <SheetContent title={title}>
        {renderPicker({ title, value, onChange: setValue, onDismiss: onClose })}
        <Button label={t('common.done')} onPress={() => confirmValue(value)} />
      </SheetContent>
    </BottomSheet>
  );
}
