import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { fonts, useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { computeTrendLayout } from './trendLayout';

const HEIGHT = 140;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendChartProps {
  /** Two or more, oldest first. */
  percentages: number[];
  dateLabels: string[];
  selectedIndex: number;
  label: string;
  selectionText: string;
  onSelect(index: number): void;
}

/** A line chart whose points are selected by touch, or by a screen reader's adjust gesture. */
export function TrendChart({
  percentages,
  dateLabels,
  selectedIndex,
  label,
  selectionText,
  onSelect,
}: TrendChartProps) {
  const colors = useColors();
  const { formatPercent } = useFormatters();
  const [width, setWidth] = useState(0);
  const { plot, positions, linePath, areaPath, ticks, labels, findNearestIndex } =
    computeTrendLayout(percentages, width, HEIGHT);
  const lastIndex = percentages.length - 1;
  const [selectedX, selectedY] = positions[selectedIndex] ?? [];
  const axisText = { fill: colors.textMuted, fontFamily: fonts.medium, fontSize: 12 };

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent) {
    onSelect(findNearestIndex(nativeEvent.locationX));
  }

  function moveSelection(offset: number) {
    onSelect(Math.min(lastIndex, Math.max(0, selectedIndex + offset)));
  }

  function getTextAnchor(index: number) {
    if (index === 0) return 'start';
    return index === lastIndex ? 'end' : 'middle';
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectionText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={styles.drawing} aria-hidden>
          {ticks.map(({ percentage, y }) => (
            <G key={percentage}>
              <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
              <SvgText {...axisText} x={0} y={y + 4}>
                {formatPercent(percentage, 100)}
              </SvgText>
            </G>
          ))}
          <Path d={areaPath} fill={colors.accent} fillOpacity={0.14} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Line
            x1={selectedX}
            x2={selectedX}
            y1={selectedY}
            y2={plot.bottom}
            stroke={colors.accent}
            strokeDasharray="2 3"
          />
          <Circle
            cx={selectedX}
            cy={selectedY}
            r={6}
            fill={colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
          />
          {labels.map(({ index, x }) => (
            <SvgText
              key={index}
              {...axisText}
              x={x}
              y={HEIGHT - 4}
              textAnchor={getTextAnchor(index)}
            >
              {dateLabels[index]}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  drawing: { pointerEvents: 'none' },
});
