import { Redirect } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { useActionMenuStore, type MenuAction } from '@/components/actionMenu';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SheetContent } from '@/components/SheetContent';
import { useCloseScreen } from '@/components/useCloseScreen';

export function ActionMenuScreen(): ReactNode {
  const menu = useActionMenuStore((state) => state.menu);
  const closeScreen = useCloseScreen();
  const selectedAction = useRef<MenuAction | null>(null);

  // The action runs on unmount, so that a screen or dialog that it opens is not dismissed with the menu.
  useEffect(() => () => selectedAction.current?.onPress(), []);

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    closeScreen();
  }

  if (!menu) {
    return <Redirect href="/" />;
  }
  return (
    <SheetContent title={menu.title} message={menu.message}>
      <RowGroup>
        {menu.actions.map((action) => (
          <GroupRow
            key={action.label}
            {...action}
            accessory={null}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </SheetContent>
  );
}
