import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { getPoints, getSetsToWin, type Team } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Ball, Icon, Text } from '../common';
import { getNameLayout } from './nameLayout';
import { ScoreDigits } from './ScoreDigits';
import { TEAM_COLORS } from './teamColors';

const COMPACT_HEIGHT = 260;
const NARROW_WIDTH = 170;
const PANEL_PADDING = 8;

interface ScorePanelProps {
  board: Scoreboard;
  team: Team;
}

/**
 * One team's points, or its sets once the match is over. For the scorer, the whole panel is the
 * button that adds a point.
 */
export function ScorePanel({
  board: { match, state, names, canPlay, sendCommand },
  team,
}: ScorePanelProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const [size, setSize] = useState({ width: 160, height: 320 });
  const { fill, onFill } = TEAM_COLORS[team];
  const points = getPoints(state.currentSet, team);
  const isCompact = size.height < COMPACT_HEIGHT;
  const nameLayout = getNameLayout(names, size.width - 2 * PANEL_PADDING, isCompact);

  function getPillText(): string | null {
    if (state.winner === team) return t('board.winner');
    if (state.servingTeam !== team) return null;
    if (state.serverNumber === null)
      return t('board.rotationServing', { rotation: state.serverSlot });
    return t('board.playerServing', { number: state.serverNumber });
  }

  const pillText = getPillText();
  const description = [
    state.winner === null && t('board.points', { count: points }),
    t('board.setsWon', { count: state.setsWon[team] }),
    pillText,
  ]
    .filter(Boolean)
    .join(', ');
  const panelStyle = [
    styles.panel,
    isCompact && styles.compactPanel,
    { backgroundColor: colors[fill] },
  ];
  const measurePanel = ({ nativeEvent }: LayoutChangeEvent) => setSize(nativeEvent.layout);

  const content = (
    <>
      <ScoreDigits
        value={state.winner ? state.setsWon[team] : points}
        color={onFill}
        panelSize={size}
        reservedHeight={isCompact ? 112 : 176}
      />
      <View style={styles.heading}>
        <View style={[styles.name, { minHeight: nameLayout.height }]}>
          <Text
            variant="heading"
            size={nameLayout.fontSize}
            color={onFill}
            align="center"
            numberOfLines={nameLayout.lineCount}
            allowFontScaling={false}
          >
            {nameLayout.texts[team]}
          </Text>
        </View>
        <View style={styles.setMarkers}>
          {Array.from({ length: getSetsToWin(match.log.format) }, (_, index) => (
            <View
              key={index}
              style={[
                styles.setMarker,
                { backgroundColor: colors[onFill] },
                index >= state.setsWon[team] && styles.openSetMarker,
              ]}
            />
          ))}
        </View>
      </View>
      {pillText !== null && (
        <View
          style={[styles.pill, isCompact && styles.compactPill, { backgroundColor: colors.ink }]}
        >
          {state.winner ? (
            <Icon name="trophy" size={18} color="accent" />
          ) : (
            <Ball size={isCompact ? 16 : 20} color="white" seamWidth={6} />
          )}
          <Text
            variant={size.width < NARROW_WIDTH ? 'heading' : 'bodyStrong'}
            size={15}
            color="white"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.15}
            style={styles.pillText}
          >
            {pillText}
          </Text>
        </View>
      )}
    </>
  );

  if (!canPlay) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${names[team]}: ${description}`}
        onLayout={measurePanel}
        style={panelStyle}
      >
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${t('board.addPoint', { team: names[team] })}: ${description}`}
      onPress={() => sendCommand({ type: 'addRally', winner: team })}
      onLayout={measurePanel}
      style={({ pressed }) => [panelStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 14,
    borderRadius: radius.large,
    overflow: 'hidden',
  },
  compactPanel: { paddingVertical: 8 },
  pressed: { opacity: 0.85 },
  heading: { alignSelf: 'stretch', gap: 6 },
  name: { justifyContent: 'center' },
  setMarkers: { flexDirection: 'row', justifyContent: 'center', gap: 5 },
  setMarker: { width: 20, height: 7, borderRadius: radius.pill },
  openSetMarker: { opacity: 0.28 },
  pill: {
    maxWidth: '100%',
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: radius.pill,
  },
  compactPill: { minHeight: 26 },
  pillText: { flexShrink: 1 },
});
