import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAttendanceOptions, type EventDetail } from '@/api/generated';
import { useScreenQuery } from '@/api/queries';
import { showActionMenu } from '@/components/actionMenu';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { hasEventEnded } from '@/features/events/eventText';
import { spacing } from '@/theme';
import { useCurrentTime } from '@/utils/useCurrentTime';

import { usePrivateEventMenu } from './usePrivateEventMenu';
import { useSelfReportedAttendance } from './useSelfReportedAttendance';

const NOTE_EXCERPT_LENGTH = 280;

function truncateNote(note: string): string {
  const characters = Array.from(note);
  return characters.length > NOTE_EXCERPT_LENGTH
    ? `${characters.slice(0, NOTE_EXCERPT_LENGTH).join('')}…`
    : note;
}

interface AttendanceRowsProps {
  event: EventDetail;
  /** Undefined if the member has a check-in, which keeps the event in the Catalogue anyway. */
  onRemove: (() => void) | undefined;
}

function AttendanceRows({ event, onRemove }: AttendanceRowsProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const showPrivateEventMenu = usePrivateEventMenu(event);
  const { data } = useScreenQuery(getAttendanceOptions({ path: { event_id: event.id } }));
  const acts = data?.acts ?? [];
  const isPrivate = event.status === 'private';

  function showRemoveMenu(onPress: () => void): void {
    showActionMenu({
      title: event.title,
      actions: [{ icon: 'trash', label: t('attendance.remove'), isDestructive: true, onPress }],
    });
  }

  return (
    <RowGroup>
      {isPrivate && (
        <GroupRow
          icon="lock"
          label={t('attendance.privateShow.row')}
          description={t('attendance.privateShow.rowDescription')}
          accessory="more"
          onPress={showPrivateEventMenu}
        />
      )}
      {!isPrivate && onRemove && (
        <GroupRow
          icon="catalogue"
          label={t('attendance.selfReported')}
          description={t('attendance.selfReportedDescription')}
          accessory="more"
          onPress={() => showRemoveMenu(onRemove)}
        />
      )}
      <GroupRow
        icon="note"
        label={t(data?.note === null ? 'attendance.note.add' : 'attendance.note.title')}
        description={data?.note ? truncateNote(data.note) : undefined}
        onPress={() => router.push(`/event-note?eventId=${event.id}`)}
      />
      {acts.length > 1 && (
        <GroupRow
          icon="artist"
          label={t('attendance.acts.title')}
          value={t('attendance.acts.count', {
            seenCount: acts.filter((act) => act.isSeen).length,
            count: acts.length,
          })}
          onPress={() => router.push(`/seen-acts?eventId=${event.id}`)}
        />
      )}
    </RowGroup>
  );
}

/** "I was there" for a past event, and the member's private record of one that they attended. */
export function AttendanceSection({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [isSelfReported, toggleAttendance] = useSelfReportedAttendance(event);
  const hasCheckIn = Boolean(event.viewer?.checkinMethod);

  if (isSelfReported || hasCheckIn) {
    return <AttendanceRows event={event} onRemove={hasCheckIn ? undefined : toggleAttendance} />;
  }
  if (event.status === 'cancelled' || !hasEventEnded(event, now)) {
    return null;
  }
  return (
    <View style={styles.prompt}>
      <Button
        variant="secondary"
        icon="ticket"
        label={t('attendance.add')}
        onPress={toggleAttendance}
      />
      <AppText variant="footnote" color="secondaryText" align="center">
        {t('attendance.addHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: spacing.sm } });
