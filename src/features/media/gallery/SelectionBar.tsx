import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GalleryItem } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { createThemedStyles, spacing } from '@/theme';

import { ActionBar } from '../ActionBar';
import { buildGalleryActions, findShareRestriction } from '../itemActions';
import type { MediaActions } from '../useMediaActions';

/** The list leaves this much room after its last row. */
export const SELECTION_BAR_INSET = 150;

interface SelectionBarProps {
  items: readonly GalleryItem[];
  actions: MediaActions;
}

/** Floats over the gallery, with the actions for the selected items. */
export function SelectionBar({ items, actions }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shareRestriction = findShareRestriction(items);

  return (
    <View style={[styles.bar, { bottom: insets.bottom + spacing.sm }]}>
      <AppText variant="label" align="center" aria-live="polite">
        {items.length === 0
          ? t('media.gallery.selectPrompt')
          : t('media.gallery.selectedCount', { count: items.length })}
      </AppText>
      {shareRestriction !== null && (
        <AppText variant="footnote" color="secondaryText" align="center" style={styles.reason}>
          {shareRestriction}
        </AppText>
      )}
      <ActionBar
        actions={buildGalleryActions(items, actions)}
        isDisabled={items.length === 0 || actions.isPending}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: 24,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: '0 6px 24px #00000040',
  },
  reason: { paddingHorizontal: spacing.sm },
}));
