import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { overlayColors } from '@/theme';

/** The x coordinates of each lamp and of the centre of its beam on the floor. */
const BEAMS = [
  { lampX: 40, floorX: 170 },
  { lampX: 120, floorX: 40 },
  { lampX: 200, floorX: 230 },
  { lampX: 280, floorX: 390 },
  { lampX: 360, floorX: 250 },
];
const LAMP_Y = 14;
const FLOOR_Y = 320;
const BEAM_HALF_WIDTH = 52;

/** Spotlight beams that fill the parent, for large artwork without a photo. */
export function StageLights(): ReactNode {
  const gradientId = useId();

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 400 ${FLOOR_Y}`}
      preserveAspectRatio="xMidYMin slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={overlayColors.text} stopOpacity={0.42} />
          <Stop offset="1" stopColor={overlayColors.text} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {BEAMS.map(({ lampX, floorX }) => (
        <G key={lampX}>
          <Polygon
            points={`${lampX},${LAMP_Y} ${floorX - BEAM_HALF_WIDTH},${FLOOR_Y} ${floorX + BEAM_HALF_WIDTH},${FLOOR_Y}`}
            fill={`url(#${gradientId})`}
          />
          <Circle cx={lampX} cy={LAMP_Y} r={9} fill={overlayColors.text} opacity={0.18} />
          <Circle cx={lampX} cy={LAMP_Y} r={3} fill={overlayColors.text} />
        </G>
      ))}
    </Svg>
  );
}
