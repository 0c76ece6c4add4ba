import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { darkColors, overlayColors, roundedCorners, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';

import { ActionBar } from '../ActionBar';
import { buildGalleryActions, buildPublicAction, isOwnItem, type ItemAction } from '../itemActions';
import {
  describeItem,
  formatCaptureTime,
  getShareRestriction,
  getVisibilityLabel,
} from '../mediaText';
import { useMediaActions } from '../useMediaActions';
import { useOpenViewer } from '../useOpenViewer';
import type { ViewerItem } from './ViewerPage';

const NOTICE_DURATION_MS = 4000;

interface ViewerTopBarProps {
  item: ViewerItem;
  /** Names the list, when the item alone does not explain it. */
  listTitle?: string;
  positionText: string;
  /** Called with 1 or -1 when a screen reader user moves to the next or the previous item. */
  onStep: (step: number) => void;
  onClose: () => void;
}

export function ViewerTopBar({
  item,
  listTitle,
  positionText,
  onStep,
  onClose,
}: ViewerTopBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function getTitle(): string {
    if ('owner' in item) {
      return isOwnItem(item) ? t('media.viewer.you') : item.owner.displayName;
    }
    return item.event?.title ?? t('media.unmatched');
  }
  const details =
    'owner' in item
      ? joinDetails([listTitle, positionText])
      : joinDetails([formatCaptureTime(item) ?? positionText, getVisibilityLabel(item)]);

  return (
    <LinearGradient
      colors={[overlayColors.scrim, overlayColors.scrim, overlayColors.transparentScrim]}
      locations={[0, 0.75, 1]}
      style={[styles.topBar, { paddingTop: insets.top + spacing.xs }]}
    >
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      <View
        accessible
        role="slider"
        aria-label={describeItem(item)}
        aria-valuetext={positionText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.titles}
      >
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
          {getTitle()}
        </AppText>
        <AppText variant="footnote" numberOfLines={1} style={styles.text}>
          {details}
        </AppText>
      </View>
    </LinearGradient>
  );
}

/** Returns the latest message for a few seconds. */
function useNotice(): [string | null, (message: string) => void] {
  const [notice, setNotice] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
      const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [notice]);

  return [notice?.message ?? null, (message) => setNotice({ message })];
}

export function ViewerBottomBar({ item }: { item: ViewerItem }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openViewer = useOpenViewer();
  const [notice, showNotice] = useNotice();
  const actions = useMediaActions({ onSuccess: showNotice, onError: showNotice });

  const hasPublicEvent = 'owner' in item || item.event?.status === 'published';
  const concurrentAction: ItemAction = {
    label: t('media.actions.concurrent'),
    icon: 'people',
    onPress: () => openViewer({ list: 'concurrent', id: item.id }),
  };
  const itemActions =
    'owner' in item ? [buildPublicAction(item, actions)] : buildGalleryActions([item], actions);
  const message = notice ?? ('owner' in item ? null : getShareRestriction(item));

  return (
    <LinearGradient
      colors={[overlayColors.transparentScrim, overlayColors.scrim, overlayColors.scrim]}
      locations={[0, 0.25, 1]}
      style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      {message !== null && (
        <AppText variant="detail" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      <ActionBar
        actions={
          hasPublicEvent && item.takenAt !== null ? [concurrentAction, ...itemActions] : itemActions
        }
        isDisabled={actions.isPending}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  titles: { flex: 1 },
  text: { color: overlayColors.text },
  bottomBar: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.sm },
  message: {
    ...roundedCorners.medium,
    alignSelf: 'center',
    overflow: 'hidden',
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: darkColors.text,
    backgroundColor: darkColors.fill,
  },
});
