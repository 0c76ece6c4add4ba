import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { applyOpacity, useThemeColors } from '@/theme';
import { formatNumber } from '@/utils/text';

import { ChartCanvas, ChartLabel } from './ChartCanvas';

const HEIGHT = 148;
const LABEL_HEIGHT = 20;
const PLOT_HEIGHT = HEIGHT - 2 * LABEL_HEIGHT;
const MIN_LABEL_WIDTH = 26;
const MAX_COLUMN_WIDTH = 36;
const MIN_COLUMN_HEIGHT = 2;

export interface ChartColumn {
  name: string;
  shortName: string;
  eventCount: number;
}

export function findTallestColumn(columns: ChartColumn[]): ChartColumn {
  return columns.reduce((tallest, column) =>
    column.eventCount >= tallest.eventCount ? column : tallest,
  );
}

/** Draws at least one column of event counts, with the tallest highlighted. */
export function ColumnChart({ columns }: { columns: ChartColumn[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const tallestColumn = findTallestColumn(columns);
  const label = columns
    .map(({ name, eventCount }) => `${name}: ${t('stats.showCount', { count: eventCount })}`)
    .join(', ');

  function renderColumns(width: number): ReactNode {
    // Half a label of padding keeps the outer labels inside the canvas when columns are narrow.
    const padding = width / columns.length < MIN_LABEL_WIDTH ? MIN_LABEL_WIDTH / 2 : 0;
    const slotWidth = (width - 2 * padding) / columns.length;
    const columnWidth = Math.min(slotWidth * 0.68, MAX_COLUMN_WIDTH);
    const labelStep = Math.ceil(MIN_LABEL_WIDTH / slotWidth);

    return columns.map((column, index) => {
      const isTallest = column === tallestColumn;
      const centerX = padding + (index + 0.5) * slotWidth;
      const height = Math.max(
        (column.eventCount / tallestColumn.eventCount) * PLOT_HEIGHT,
        MIN_COLUMN_HEIGHT,
      );
      const top = HEIGHT - LABEL_HEIGHT - height;
      const hasCountLabel = isTallest || (labelStep === 1 && column.eventCount > 0);
      const hasNameLabel = (columns.length - 1 - index) % labelStep === 0;

      return (
        <G key={column.name}>
          <Rect
            x={centerX - columnWidth / 2}
            y={top}
            width={columnWidth}
            height={height}
            rx={Math.min(5, columnWidth / 2)}
            fill={applyOpacity(colors.primary, isTallest ? 1 : 0.38)}
          />
          {hasCountLabel && (
            <ChartLabel
              x={centerX}
              y={top - 6}
              color={isTallest ? colors.text : colors.secondaryText}
            >
              {formatNumber(column.eventCount)}
            </ChartLabel>
          )}
          {hasNameLabel && (
            <ChartLabel x={centerX} y={HEIGHT - 3} color={colors.secondaryText}>
              {column.shortName}
            </ChartLabel>
          )}
        </G>
      );
    });
  }

  return (
    <ChartCanvas height={HEIGHT} label={label}>
      {renderColumns}
    </ChartCanvas>
  );
}
