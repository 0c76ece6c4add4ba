import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  dismissReportsMutation,
  listReportedMediaInfiniteOptions,
  upholdReportsMutation,
  type ReportedMedia,
} from '@/api/generated';
import { getPageItems, usePagedQuery } from '@/api/queries';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { IconLine } from '@/components/IconLine';
import { InlineMessage } from '@/components/InlineMessage';
import { PagedList } from '@/components/PagedList';
import { StatusBadge } from '@/components/StatusBadge';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import { spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { SuspensionButton } from './MemberRow';
import {
  QueueButtons,
  QueueCard,
  QueuePlaceholder,
  queueStyles,
  type QueueProps,
} from './QueueCard';
import { ReportedMediaView } from './ReportedMediaView';

function summarizeReasons(reasons: string[]): string[] {
  return [...new Set(reasons)].map((reason) => {
    const count = reasons.filter((otherReason) => otherReason === reason).length;
    return count > 1 ? i18n.t('moderation.reports.repeatedReason', { reason, count }) : reason;
  });
}

function ReviewButtons({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const request = { path: { report_id: reportId } };
  const upholding = useMutation({
    ...upholdReportsMutation(),
    onSuccess: () => showToast(t('moderation.reports.upheld')),
  });
  const dismissal = useMutation({
    ...dismissReportsMutation(),
    onSuccess: () => showToast(t('moderation.reports.dismissed')),
  });

  async function confirmUphold(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('moderation.reports.upholdTitle'),
      message: t('moderation.reports.upholdMessage'),
      confirmLabel: t('moderation.reports.uphold'),
      isDestructive: true,
    });
    if (isConfirmed) {
      upholding.mutate(request);
    }
  }

  return (
    <QueueButtons>
      <Button
        size="small"
        variant="secondary"
        icon="check"
        label={t('moderation.reports.dismiss')}
        isLoading={dismissal.isPending}
        onPress={() => dismissal.mutate(request)}
        style={queueStyles.button}
      />
      <Button
        size="small"
        variant="destructive"
        icon="eyeOff"
        label={t('moderation.reports.uphold')}
        isLoading={upholding.isPending}
        onPress={() => void confirmUphold()}
        style={queueStyles.button}
      />
    </QueueButtons>
  );
}

function ReportCard({ item }: { item: ReportedMedia }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { media, event, owner } = item;

  return (
    <QueueCard>
      <View style={styles.line}>
        <AppText role="heading" variant="bodyStrong" style={styles.lineText}>
          {joinDetails([
            t('moderation.reports.count', { count: item.reasons.length }),
            formatInstant(item.firstReportedAt, 'dayMonth'),
          ])}
        </AppText>
        {item.isHidden && (
          <StatusBadge icon="eyeOff" color="error" label={t('moderation.reports.hidden')} />
        )}
        {!item.isHidden && media && (
          <StatusBadge icon="eye" color="award" label={t('moderation.reports.visible')} />
        )}
      </View>
      {media ? (
        <ReportedMediaView media={media} />
      ) : (
        <InlineMessage message={t('moderation.reports.withdrawn')} />
      )}
      <View style={styles.reasons}>
        {summarizeReasons(item.reasons).map((reason) => (
          <IconLine key={reason} icon="flag" text={reason} />
        ))}
      </View>
      <View>
        {event && (
          <IconLine
            icon="ticket"
            text={event.title}
            onPress={() => router.push(`/events/${event.id}`)}
          />
        )}
        <View style={styles.line}>
          <View style={styles.lineText}>
            <IconLine
              icon="person"
              text={t('moderation.reports.sharedBy', { name: owner.displayName })}
            />
          </View>
          <SuspensionButton member={owner} />
        </View>
      </View>
      <ReviewButtons reportId={item.reportId} />
    </QueueCard>
  );
}

export function ReportQueue({ header }: QueueProps): ReactNode {
  const { t } = useTranslation();
  const reportsQuery = usePagedQuery({ ...listReportedMediaInfiniteOptions(), staleTime: 0 });

  return (
    <PagedList
      query={reportsQuery}
      items={getPageItems(reportsQuery.data)}
      getKey={(item) => item.reportId}
      renderItem={(item) => <ReportCard item={item} />}
      estimatedItemSize={480}
      header={header}
      placeholder={<QueuePlaceholder />}
      emptyView={
        <EmptyView
          icon="shield"
          title={t('moderation.reports.emptyTitle')}
          message={t('moderation.reports.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
  reasons: { gap: spacing.sm },
});
