import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { fontFamilies } from '@/theme';

interface ChartCanvasProps {
  height: number;
  /** The chart's text alternative. */
  label: string;
  children: (width: number) => ReactNode;
}

/** An SVG as wide as its parent, which screen readers treat as one image. */
export function ChartCanvas({ height, label, children }: ChartCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

interface ChartLabelProps {
  x: number;
  y: number;
  color: string;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

export function ChartLabel({
  x,
  y,
  color,
  anchor = 'middle',
  children,
}: ChartLabelProps): ReactNode {
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      textAnchor={anchor}
      fontSize={12}
      fontFamily={fontFamilies.semiBold}
    >
      {children}
    </Text>
  );
}
