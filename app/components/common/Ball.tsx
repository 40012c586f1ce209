import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { useColors, type ColorName } from '../../config/theme';

const SEAM_PATH = 'M50 50C44 34 46 16 58 0M37.5 61C28 41 28 19 40 0M22.8 67.1C12 47 12 28 21 8';
const SEAM_ANGLES = [0, 120, 240];

interface BallProps {
  size: number;
  color?: ColorName;
  seamColor?: ColorName;
  /** In hundredths of the ball's size. */
  seamWidth?: number;
  seamOpacity?: number;
}

/** The Rallyline mark. */
export function Ball({
  size,
  color = 'accent',
  seamColor = 'ink',
  seamWidth = 3.5,
  seamOpacity = 1,
}: BallProps) {
  const colors = useColors();
  const clipId = `ball${useId().replace(/\W/g, '')}`;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={50} cy={50} r={48} />
        </ClipPath>
      </Defs>
      <Circle cx={50} cy={50} r={48} fill={colors[color]} />
      <G clipPath={`url(#${clipId})`} opacity={seamOpacity}>
        {SEAM_ANGLES.map((angle) => (
          <Path
            key={angle}
            d={SEAM_PATH}
            transform={`rotate(${angle} 50 50)`}
            fill="none"
            stroke={colors[seamColor]}
            strokeWidth={seamWidth}
            strokeLinecap="round"
          />
        ))}
      </G>
    </Svg>
  );
}
