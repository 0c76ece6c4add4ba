import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing, textStyles } from '@/theme';

import { formatCatalogueSummary } from './catalogueText';
import { useCatalogueSummary, type CatalogueFilters } from './useCatalogueSummary';

export function CatalogueSummaryLine({ filters }: { filters?: CatalogueFilters }): ReactNode {
  const summary = useCatalogueSummary(filters);

  return (
    <AppText variant="detail" color="secondaryText" style={styles.line}>
      {summary && formatCatalogueSummary(summary)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: textStyles.detail.lineHeight, paddingHorizontal: spacing.lg },
});
