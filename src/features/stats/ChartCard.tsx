import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';

interface ChartCardProps {
  title: string;
  /** The chart's finding in words. */
  summary?: string;
  children: ReactNode;
}

export function ChartCard({ title, summary, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="overline" color="secondaryText">
          {title}
        </AppText>
        {summary !== undefined && <AppText variant="heading">{summary}</AppText>}
      </View>
      {children}
    </Card>
  );
}
