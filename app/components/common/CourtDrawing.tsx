import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../config/theme';
import { Ball } from './Ball';
import { Icon, type IconName } from './Icon';

const VIEW_WIDTH = 350;
const VIEW_HEIGHT = 230;
const BALL = { left: 203, top: 0, size: 72 };
const NET_PATH = [
  'M42 107H308M42 119H308',
  ...Array.from({ length: 21 }, (_, index) => `M${54 + index * 12.1} 95V131`),
].join('');

interface CourtDrawingProps {
  width: number;
  /** Flies over the net instead of the ball. */
  icon?: IconName;
}

/** A court with a ball in flight, for the welcome screen and empty states. */
export function CourtDrawing({ width, icon }: CourtDrawingProps) {
  const colors = useColors();
  const scale = width / VIEW_WIDTH;
  const ballSize = BALL.size * scale * (icon ? 1.15 : 1);
  return (
    <View aria-hidden>
      <Svg width={width} height={VIEW_HEIGHT * scale} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Path d="M70 130H280L346 226H4Z" fill={colors.accentSurface} />
        <Path
          d="M70 130H280L346 226H4ZM59 146H291M31 187H319"
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d={NET_PATH} stroke={colors.textMuted} strokeOpacity={0.55} />
        <Path
          d="M42 95H308M42 131H308M42 91V165M308 91V165"
          stroke={colors.text}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
        <Path
          d="M84 84C102 34 140 12 192 23"
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 10"
        />
      </Svg>
      <View
        style={[
          styles.ball,
          { left: BALL.left * scale, top: BALL.top, width: ballSize, height: ballSize },
          icon && { backgroundColor: colors.accent, borderRadius: ballSize },
        ]}
      >
        {icon ? (
          <Icon name={icon} size={ballSize * 0.55} color="onAccent" />
        ) : (
          <Ball size={ballSize} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ball: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
