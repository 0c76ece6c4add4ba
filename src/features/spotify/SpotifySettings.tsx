import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSpotifyLinkOptions, type SpotifyLinkStatus } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { PlaceholderBlock, PlaceholderGroup } from '@/components/Placeholder';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { i18n } from '@/i18n';
import { roundedCorners } from '@/theme';
import { formatInstant } from '@/utils/dates';

import { useSpotifyLink } from './useSpotifyLink';

const STATE_ICONS = {
  unavailable: 'music',
  linked: 'checkCircle',
  needs_reconnecting: 'alert',
  not_allowed: 'alert',
} as const;

function formatLastSync({ state, lastSyncedAt, artistCount }: SpotifyLinkStatus): string | null {
  if (state !== 'linked' || lastSyncedAt === null) {
    return null;
  }
  const time = formatInstant(lastSyncedAt, 'dayMonth');
  return i18n.t('spotify.synced', { count: artistCount, time });
}

function SpotifyRows({ status }: { status: SpotifyLinkStatus }): ReactNode {
  const { t } = useTranslation();
  const { link, confirmUnlink, isLinking, isUnlinking } = useSpotifyLink();
  const { state, clientId } = status;
  const isAvailable = state !== 'unavailable';

  return (
    <RowGroup title={t('spotify.title')} footnote={isAvailable ? t('spotify.footnote') : undefined}>
      {state !== 'not_linked' && (
        <GroupRow
          icon={STATE_ICONS[state]}
          label={t(`spotify.states.${state}.label`)}
          description={formatLastSync(status) ?? t(`spotify.states.${state}.description`)}
        />
      )}
      {state !== 'linked' && clientId !== null && (
        <GroupRow
          icon="link"
          label={t(state === 'not_linked' ? 'spotify.link' : 'spotify.reconnect')}
          isLoading={isLinking}
          onPress={() => link(clientId)}
        />
      )}
      {state !== 'not_linked' && isAvailable && (
        <GroupRow
          isDestructive
          icon="closeCircle"
          label={t('spotify.unlink')}
          accessory={null}
          isLoading={isUnlinking}
          onPress={() => void confirmUnlink()}
        />
      )}
    </RowGroup>
  );
}

export function SpotifySettings(): ReactNode {
  const { t } = useTranslation();
  const linkQuery = useScreenQuery(getSpotifyLinkOptions());

  if (linkQuery.data) {
    return <SpotifyRows status={linkQuery.data} />;
  }
  if (linkQuery.error) {
    return (
      <RowGroup title={t('spotify.title')}>
        <GroupRow
          icon="alert"
          label={t('spotify.loadFailed')}
          value={t('common.retry')}
          valueColor="primary"
          accessory={null}
          onPress={() => void linkQuery.refetch()}
        />
      </RowGroup>
    );
  }
  return (
    <PlaceholderGroup>
      <PlaceholderBlock height={120} style={roundedCorners.large} />
    </PlaceholderGroup>
  );
}
