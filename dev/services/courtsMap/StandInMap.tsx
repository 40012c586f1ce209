import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  useColorScheme,
  View,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { MapViewProps } from '../../../app/services/courts/mapView';
import type { Coordinates } from '../../../models/courts/court';
import { CITY_PATHS } from './cityDrawing';

const KM_PER_DEGREE = 111;
const MARKER_SIZE = 44;
const PALETTES = {
  light: {
    land: '#EDEAE4',
    park: '#CFE6C3',
    water: '#AED6F2',
    street: '#F9F8F5',
    avenue: '#FFFFFF',
    user: '#1F4FD8',
  },
  dark: {
    land: '#1A202A',
    park: '#1A3026',
    water: '#17324D',
    street: '#232B37',
    avenue: '#323C4C',
    user: '#7DA2FF',
  },
};

function getKmPerLongitudeDegree({ lat }: Coordinates): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** A draggable map of an imaginary city, redrawn around wherever the camera points. */
export function StandInMap({
  camera,
  markers = [],
  userPosition,
  onMarkerPress,
  onMove,
}: MapViewProps) {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [size, setSize] = useState({ width: 320, height: 240 });
  const [panned, setPanned] = useState({ camera, center: camera.center });
  const [pointer, setPointer] = useState({ pageX: 0, pageY: 0 });
  const center = panned.camera === camera ? panned.center : camera.center;
  const pixelsPerKm = Math.min(size.width, size.height) / (2 * camera.radiusKm);

  function projectCoordinates({ lat, lon }: Coordinates) {
    return {
      x: size.width / 2 + (lon - center.lon) * getKmPerLongitudeDegree(center) * pixelsPerKm,
      y: size.height / 2 - (lat - center.lat) * KM_PER_DEGREE * pixelsPerKm,
    };
  }

  function panMap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const lat = center.lat + (pageY - pointer.pageY) / pixelsPerKm / KM_PER_DEGREE;
    const lon =
      center.lon - (pageX - pointer.pageX) / pixelsPerKm / getKmPerLongitudeDegree(center);
    setPointer({ pageX, pageY });
    setPanned({ camera, center: { lat, lon } });
  }

  const cityCenter = projectCoordinates({
    lat: Math.round(camera.center.lat * 20) / 20,
    lon: Math.round(camera.center.lon * 10) / 10,
  });
  const userPoint = userPosition && projectCoordinates(userPosition);

  return (
    <View
      testID="stand-in-map"
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.land }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => setPointer({ pageX, pageY })}
      onResponderMove={panMap}
      onResponderRelease={() => onMove(center)}
    >
      <Svg width={size.width} height={size.height} aria-hidden>
        <G
          transform={`translate(${cityCenter.x} ${cityCenter.y}) scale(${pixelsPerKm})`}
          fill="none"
          strokeLinejoin="round"
        >
          <Path d={CITY_PATHS.parks} fill={palette.park} />
          <Path d={CITY_PATHS.streets} stroke={palette.street} strokeWidth={0.04} />
          <Path d={CITY_PATHS.river} stroke={palette.water} strokeWidth={0.5} />
          <Path d={CITY_PATHS.avenues} stroke={palette.avenue} strokeWidth={0.09} />
        </G>
        {userPoint && (
          <Circle cx={userPoint.x} cy={userPoint.y} r={16} fill={palette.user} opacity={0.2} />
        )}
        {userPoint && (
          <Circle
            cx={userPoint.x}
            cy={userPoint.y}
            r={6}
            fill={palette.user}
            stroke="#FFFFFF"
            strokeWidth={2.5}
          />
        )}
      </Svg>
      {markers.map(({ id, coordinates, label, isSelected, content }) => {
        const { x, y } = projectCoordinates(coordinates);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={() => onMarkerPress?.(id)}
            style={[styles.marker, { left: x, top: y, zIndex: isSelected ? 2 : 1 }]}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
