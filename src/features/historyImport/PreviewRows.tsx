import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryPreviewEvent, HistorySkippedRow } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { StatusBadge } from '@/components/StatusBadge';
import { spacing } from '@/theme';
import { formatInstant } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function PreviewEventRow({ event }: { event: HistoryPreviewEvent }): ReactNode {
  const { t } = useTranslation();
  const otherArtists = joinDetails(event.artistNames.filter((name) => name !== event.title));
  const details = [otherArtists, joinDetails([event.venueName, event.location])].filter(Boolean);

  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" color="primary">
          {formatInstant(event.date, 'date', 'UTC')}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {event.title}
        </AppText>
        {details.map((text) => (
          <AppText key={text} variant="detail" color="secondaryText" numberOfLines={2}>
            {text}
          </AppText>
        ))}
      </View>
      <StatusBadge
        label={t(`historyImport.preview.outcomes.${event.outcome}`)}
        color={event.outcome === 'matched' ? 'success' : 'secondaryText'}
      />
    </View>
  );
}

export function SkippedRow({ row }: { row: HistorySkippedRow }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" color="secondaryText">
          {t('historyImport.preview.rowNumber', { number: row.rowNumber })}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {row.description}
        </AppText>
        <AppText variant="detail">{row.reason}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
