import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ViewerStanding } from '@/api/generated';
import { GroupRow } from '@/components/RowGroup';
import { useCurrentUser } from '@/features/auth/useCurrentUser';
import { i18n } from '@/i18n';
import { useSession } from '@/stores/sessionStore';
import { applyOpacity, createThemedStyles, roundedCorners, spacing, useThemeColors } from '@/theme';

import { buildFanEntry } from './rankingEntries';
import { RankingRow } from './RankingRow';

function describeStanding({ isHidden, nextRank }: ViewerStanding): string {
  if (isHidden) {
    return i18n.t('leaderboards.viewer.hidden');
  }
  return nextRank
    ? i18n.t('leaderboards.viewer.behind', { points: nextRank.pointsBehind, rank: nextRank.rank })
    : i18n.t('leaderboards.viewer.top');
}

interface PinnedViewerRowProps {
  artistId: string;
  standing: ViewerStanding | null;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The member's own place, which floats above the tab bar. */
export function PinnedViewerRow({ artistId, standing, onLayout }: PinnedViewerRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background } = useThemeColors();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const session = useSession();
  const displayName = useCurrentUser().data?.displayName ?? '';

  function renderContent(): ReactNode {
    if (!session) {
      return (
        <GroupRow
          icon="trophy"
          label={t('leaderboards.viewer.guestTitle')}
          description={t('leaderboards.viewer.guestMessage')}
          onPress={() => router.push('/sign-in')}
        />
      );
    }
    if (!standing?.rank) {
      return (
        <GroupRow
          icon="ticket"
          label={t('leaderboards.viewer.unrankedTitle')}
          description={t('leaderboards.viewer.unrankedMessage')}
          onPress={() => router.push(`/artists/${artistId}`)}
        />
      );
    }
    const { userId } = session;
    const entry = buildFanEntry(
      { userId, displayName, rank: standing.rank, points: standing.points },
      userId,
    );
    return <RankingRow entry={{ ...entry, details: describeStanding(standing) }} />;
  }

  // Just after sign-in the cached response is still a guest's.
  if (session && !standing) {
    return null;
  }
  return (
    <View style={[styles.overlay, { paddingBottom: insets.bottom + spacing.sm }]}>
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0, 0.3]}
        style={styles.fade}
      />
      <View onLayout={onLayout} style={styles.card}>
        <View style={styles.content}>{renderContent()}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  card: {
    ...roundedCorners.large,
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'auto',
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  // Moves the columns back under those of the list.
  content: { marginHorizontal: -spacing.xs },
}));
