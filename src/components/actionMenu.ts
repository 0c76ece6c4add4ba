import { router } from 'expo-router';
import { create } from 'zustand';

import type { IconName } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

export interface MenuAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Runs after the menu has closed. */
  onPress: () => void;
}

interface ActionMenu {
  title: string;
  message?: string;
  actions: MenuAction[];
}

export const useActionMenuStore = create<{ menu: ActionMenu | null }>(() => ({ menu: null }));

/** Opens a sheet of actions, for a long press or a "More" button. */
export function showActionMenu(menu: ActionMenu): void {
  playSelectionHaptic();
  useActionMenuStore.setState({ menu });
  router.push('/menu');
}
