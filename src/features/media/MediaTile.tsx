import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import {
  applyOpacity,
  createThemedStyles,
  overlayColors,
  roundedCorners,
  spacing,
  type IconName,
} from '@/theme';
import { formatDuration } from '@/utils/formatDuration';

import { describeItem, getVisibilityLabel, type TileItem } from './mediaText';

const MIN_SIZE_WITH_LABELS = 80;

interface MediaTileProps {
  item: TileItem;
  /** The side of the square. Without it the tile is as wide as its parent. */
  size?: number;
  /** Sends the member's token, which every item of the Private gallery needs. */
  isPrivate?: boolean;
  /** Makes the tile a checkbox when it is not undefined. */
  isSelected?: boolean;
  onPress?: (event: GestureResponderEvent) => void;
  onLongPress?: () => void;
}

function TileBadge({ icon, label }: { icon: IconName; label: string | null }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <AppIcon name={icon} size={11} tintColor={overlayColors.text} />
      {label !== null && (
        <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.badgeText}>
          {label}
        </AppText>
      )}
    </View>
  );
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.selectionFrame, isSelected && styles.selectedFrame]}>
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <AppIcon name="check" size={14} color="onPrimary" />}
      </View>
    </View>
  );
}

export function MediaTile({
  item,
  size,
  isPrivate = false,
  isSelected,
  onPress,
  onLongPress,
}: MediaTileProps): ReactNode {
  const styles = useStyles();
  const authorizationHeaders = useAuthorizationHeaders();
  const hasLabels = size === undefined || size >= MIN_SIZE_WITH_LABELS;
  const visibilityLabel = getVisibilityLabel(item);
  const style = [
    styles.tile,
    { width: size ?? '100%', backgroundColor: item.dominantColor },
  ] as const;

  const content = (
    <>
      <Image
        source={{ uri: item.thumbnailUrl, headers: isPrivate ? authorizationHeaders : undefined }}
        transition={150}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badges}>
        {item.durationS !== null && (
          <TileBadge icon="play" label={hasLabels ? formatDuration(item.durationS) : null} />
        )}
        {visibilityLabel !== null && (
          <TileBadge
            icon={item.visibility === 'hidden' ? 'eyeOff' : 'globe'}
            label={hasLabels && item.durationS === null ? visibilityLabel : null}
          />
        )}
      </View>
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
    </>
  );

  if (!onPress) {
    return (
      <View aria-hidden style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={describeItem(item)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { ...roundedCorners.small, aspectRatio: 1, overflow: 'hidden' },
  badges: { position: 'absolute', left: 6, bottom: 6, flexDirection: 'row', gap: spacing.xs },
  badge: {
    ...roundedCorners.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 20,
    paddingHorizontal: 6,
    backgroundColor: overlayColors.scrim,
  },
  badgeText: { color: overlayColors.text },
  selectionFrame: {
    ...roundedCorners.small,
    flex: 1,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selectedFrame: { borderColor: colors.primary },
  mark: {
    ...roundedCorners.full,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: overlayColors.text,
    backgroundColor: applyOpacity(overlayColors.backdrop, 0.35),
  },
  selectedMark: { backgroundColor: colors.primary },
}));
