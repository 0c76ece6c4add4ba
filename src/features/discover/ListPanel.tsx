import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { useDrag } from '@/components/useDrag';
import { createThemedStyles, roundedCorners, spacing } from '@/theme';

const SNAP_DISTANCE = 40;
const SNAP_DURATION_MS = 220;

interface ListPanelProps {
  title: string;
  /** The panel's distance from the top of the screen in each state. */
  collapsedTop: number;
  expandedTop: number;
  children: ReactNode;
}

/** The panel over the map. Dragging or tapping its header switches between two heights. */
export function ListPanel({
  title,
  collapsedTop,
  expandedTop,
  children,
}: ListPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleExpansion(): void {
    setIsExpanded(!isExpanded);
  }

  const { offset, handlers } = useDrag({
    onTap: toggleExpansion,
    onDragEnd: ({ y }) => setIsExpanded(Math.abs(y) < SNAP_DISTANCE ? isExpanded : y < 0),
  });
  const restingTop = isExpanded ? expandedTop : collapsedTop;
  const top = Math.max(expandedTop, Math.min(collapsedTop, restingTop + offset.y));
  const duration = offset.y === 0 ? SNAP_DURATION_MS : 0;
  const positionStyle = useAnimatedStyle(() => ({ top: withTiming(top, { duration }) }));

  return (
    <Animated.View style={[styles.panel, positionStyle]}>
      <View
        accessible
        role="heading"
        aria-label={title}
        accessibilityActions={[
          {
            name: 'activate',
            label: t(isExpanded ? 'discover.collapseList' : 'discover.expandList'),
          },
        ]}
        onAccessibilityAction={toggleExpansion}
        style={styles.header}
        {...handlers}
      >
        <View style={styles.grabber} />
        <AppText
          variant="subtitle"
          numberOfLines={1}
          selectable={false}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
      </View>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.background,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.12)',
  },
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  grabber: {
    ...roundedCorners.full,
    alignSelf: 'center',
    width: 36,
    height: 5,
    backgroundColor: colors.secondaryText,
    opacity: 0.45,
  },
}));
