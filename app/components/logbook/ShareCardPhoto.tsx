import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../config/theme';

// From top to bottom: dark behind the heading, clear in the middle, dark behind the result.
const SCRIM_STOPS = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.17, opacity: 0.6 },
  { offset: 0.28, opacity: 0 },
  { offset: 0.45, opacity: 0 },
  { offset: 0.7, opacity: 0.9 },
  { offset: 1, opacity: 0.96 },
];

interface ShareCardPhotoProps {
  uri: string;
  width: number;
  height: number;
  onDisplay(): void;
}

export function ShareCardPhoto({ uri, width, height, onDisplay }: ShareCardPhotoProps) {
  const colors = useColors();
  return (
    <>
      <Image
        source={{ uri }}
        accessibilityLabel=""
        contentFit="cover"
        cachePolicy="memory"
        onDisplay={onDisplay}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
        <Defs>
          <LinearGradient id="shareCardScrim" x1={0} y1={0} x2={0} y2={1}>
            {SCRIM_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.background}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#shareCardScrim)" />
      </Svg>
    </>
  );
}
