import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listAuditLogInfiniteOptions, type AuditAction, type AuditLogEntry } from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { EmptyView } from '@/components/EmptyView';
import { IconTile } from '@/components/IconTile';
import { PagedList } from '@/components/PagedList';
import { spacing, type ColorName, type IconName } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const ACTION_ICONS: Record<AuditAction, { icon: IconName; color: ColorName }> = {
  uphold_reports: { icon: 'eyeOff', color: 'error' },
  dismiss_reports: { icon: 'flag', color: 'success' },
  approve_event: { icon: 'checkCircle', color: 'success' },
  reject_event: { icon: 'closeCircle', color: 'error' },
  edit_event: { icon: 'edit', color: 'primary' },
  cancel_event: { icon: 'calendar', color: 'error' },
  restore_event: { icon: 'undo', color: 'success' },
  merge_events: { icon: 'merge', color: 'primary' },
  dismiss_duplicate: { icon: 'swap', color: 'primary' },
  suspend_member: { icon: 'block', color: 'error' },
  reinstate_member: { icon: 'person', color: 'success' },
  revoke_checkin: { icon: 'pin', color: 'error' },
};

/** Unlike a `ListRow`, it shows all of its text, because the reason is the record. */
function EntryRow({ entry }: { entry: AuditLogEntry }): ReactNode {
  const { t } = useTranslation();
  const deletedMember = t('moderation.deletedMember');
  const isMerge = entry.action === 'merge_events';

  return (
    <View accessible style={styles.row}>
      <IconTile {...ACTION_ICONS[entry.action]} />
      <View style={styles.text}>
        <AppText variant="label" color="primary">
          {joinDetails([
            formatInstant(entry.createdAt, 'dateTime'),
            entry.moderator?.displayName ?? deletedMember,
          ])}
        </AppText>
        <AppText variant="bodyStrong">
          {t(`moderation.log.actions.${entry.action}`, {
            member: entry.member?.displayName ?? deletedMember,
            event: entry.event?.title ?? t('moderation.log.deletedEvent'),
          })}
        </AppText>
        {entry.note !== null && (
          <AppText variant="detail" color="secondaryText">
            {isMerge ? t('moderation.log.mergedFrom', { title: entry.note }) : entry.note}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function AuditLog(): ReactNode {
  const { t } = useTranslation();
  const logQuery = usePagedQuery(listAuditLogInfiniteOptions());

  return (
    <PagedList
      query={logQuery}
      items={getPageItems(logQuery.data)}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <EntryRow entry={entry} />}
      emptyView={
        <EmptyView
          icon="history"
          title={t('moderation.log.emptyTitle')}
          message={t('moderation.log.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
