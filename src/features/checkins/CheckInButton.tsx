import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetail, Geofence } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { showToast } from '@/components/toast';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { useQueuedCheckIns } from '@/stores/checkInQueueStore';
import { spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { CheckedInRow } from './CheckedInRow';
import { CheckInFailureNotice } from './CheckInFailureNotice';
import { QueuedCheckInNotice } from './CheckInQueueNotices';
import { useCheckIn } from './useCheckIn';

/** Before the window opens no position can help, so the press does not ask for one. */
function EarlyCheckInButton({
  event,
  geofence,
}: {
  event: EventDetail;
  geofence: Geofence;
}): ReactNode {
  const { t } = useTranslation();
  const explainWindow = useMemberAction(() => showToast(t('checkins.outsideGeofence')));
  const hint = event.isStartEstimated
    ? t('checkins.opensOnTheDay')
    : t('checkins.opensAt', {
        date: formatInstant(geofence.opensAt, 'weekdayDayMonth', event.timeZone),
        time: formatInstant(geofence.opensAt, 'time', event.timeZone),
      });

  return (
    <>
      <Button
        variant="secondary"
        icon="navigate"
        label={t('checkins.checkIn')}
        onPress={explainWindow}
      />
      <AppText variant="footnote" color="secondaryText" align="center">
        {hint}
      </AppText>
    </>
  );
}

function MediaCheckInButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openImport = useMemberAction(() => router.push('/import'));

  return (
    <Button
      variant="secondary"
      icon="photos"
      label={t('checkins.checkInWithPhoto')}
      onPress={openImport}
    />
  );
}

export function CheckInButton({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { checkIn, isPending, failure } = useCheckIn(event);
  const queuedCheckIn = useQueuedCheckIns().find(({ eventId }) => eventId === event.id);
  const { geofence } = event;

  function renderButton(): ReactNode {
    if (!geofence) {
      return null;
    }
    if (now < Date.parse(geofence.opensAt)) {
      return <EarlyCheckInButton event={event} geofence={geofence} />;
    }
    if (now > Date.parse(geofence.closesAt)) {
      return <MediaCheckInButton />;
    }
    const isWaiting = queuedCheckIn?.refusalMessage === null && !isPending;
    const idleLabel =
      event.status === 'published' && !isWaiting ? 'checkins.checkInForPoints' : 'checkins.checkIn';
    return (
      <Button
        variant={isWaiting ? 'secondary' : 'primary'}
        icon="navigate"
        label={t(isPending ? 'checkins.checkingIn' : idleLabel)}
        accessibilityLabel={t('checkins.checkIn')}
        isLoading={isPending}
        onPress={checkIn}
      />
    );
  }

  if (event.viewer?.checkinMethod) {
    return <CheckedInRow event={event} />;
  }
  if (!geofence && !queuedCheckIn) {
    return null;
  }
  return (
    <View style={styles.container}>
      {renderButton()}
      {failure && <CheckInFailureNotice event={event} failure={failure} />}
      {queuedCheckIn && !isPending && <QueuedCheckInNotice checkIn={queuedCheckIn} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
