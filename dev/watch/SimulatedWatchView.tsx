import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Ball, Button, Text, Touchable } from '../../app/components/common';
import { ColorsContext, darkColors, radius } from '../../app/config/theme';
import { toMatchLog, type WatchMatch } from '../../models/native';
import {
  deriveMatchState,
  getOpposingTeam,
  getPoints,
  TEAMS,
  type MatchState,
  type Team,
} from '../../models/scoring';
import type { SimulatedWatch } from './simulatedWatch';
import { canStartWatchMatch, getCurrentMatch } from './watchState';

interface SimulatedWatchViewProps {
  watch: SimulatedWatch;
}

interface MatchViewProps extends SimulatedWatchViewProps {
  match: WatchMatch;
  state: MatchState;
}

const getTeamName = (match: WatchMatch, team: Team) =>
  team === 'A' ? match.teamAName : match.teamBName;

/** The simulated watch's controls. The real watch app is SwiftUI and shares no view with it. */
export function SimulatedWatchView({ watch }: SimulatedWatchViewProps) {
  const watchState = useStore(watch.store, (state) => state.watch);
  const match = getCurrentMatch(watchState);
  const state = match && deriveMatchState(toMatchLog(match.log));
  const canStart = canStartWatchMatch(watchState);

  return (
    <ColorsContext value={darkColors}>
      <View style={styles.watchCase}>
        {match && state ? (
          <>
            <Text variant="secondaryStrong" color="accentText" align="center">
              {`Set ${state.currentSet.index} · ${state.setsWon.A}–${state.setsWon.B} · ${state.status}`}
            </Text>
            <ScoreButtons watch={watch} match={match} state={state} />
            <MatchActions watch={watch} match={match} state={state} />
          </>
        ) : null}
        {state?.status === 'live' ? null : (
          <Button
            label={canStart ? 'Start on watch' : 'No match can be started'}
            disabled={!canStart}
            isCompact
            onPress={() => watch.startMatch()}
          />
        )}
        <Text variant="caption" color="textMuted" align="center">
          {watchState.drafts.length > 0 ? 'Saved on the watch only' : 'In sync with the phone'}
        </Text>
      </View>
    </ColorsContext>
  );
}

function ScoreButtons({ watch, match, state }: MatchViewProps) {
  return (
    <View style={styles.row}>
      {[state.leftTeam, getOpposingTeam(state.leftTeam)].map((team) => (
        <Touchable
          key={team}
          aria-label={`Add to ${getTeamName(match, team)} on watch`}
          disabled={match.scorer !== 'watch' || state.status !== 'live'}
          onPress={() => watch.scoreRallies(team)}
          style={[styles.panel, { backgroundColor: darkColors[`team${team}`] }]}
        >
          <Text variant="caption" color={`onTeam${team}`} numberOfLines={1}>
            {getTeamName(match, team)}
          </Text>
          <Text variant="number" size={56} color={`onTeam${team}`}>
            {getPoints(state.currentSet, team)}
          </Text>
          {state.servingTeam === team ? (
            <Ball size={16} color={`onTeam${team}`} seamColor={`team${team}`} />
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

function MatchActions({ watch: { takeOver, performAction }, match, state }: MatchViewProps) {
  if (match.scorer === 'otherPhone')
    return (
      <Text variant="secondary" align="center">
        Another phone is scoring
      </Text>
    );
  if (match.scorer === 'phone')
    return <Button label="Take over on watch" variant="secondary" isCompact onPress={takeOver} />;
  if (state.status === 'paused' || state.status === 'abandoned') {
    return (
      <Button
        label="Resume"
        variant="secondary"
        isCompact
        onPress={() => performAction({ type: 'resumeMatch' })}
      />
    );
  }

  return (
    <>
      {state.isAwaitingToss
        ? TEAMS.map((team) => (
            <Button
              key={team}
              label={`${getTeamName(match, team)} serves first`}
              isCompact
              onPress={() => performAction({ type: 'setToss', team })}
            />
          ))
        : null}
      {state.isSetBreak && !state.isAwaitingToss ? (
        <Button label="Skip break" isCompact onPress={() => performAction({ type: 'skipBreak' })} />
      ) : null}
      <View style={styles.row}>
        <Button
          label="Undo"
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => performAction({ type: 'undoLastAction' })}
        />
        <Button
          label="Pause"
          variant="secondary"
          isCompact
          style={styles.action}
          disabled={state.status !== 'live'}
          onPress={() => performAction({ type: 'pauseMatch' })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  watchCase: {
    alignSelf: 'center',
    width: 240,
    minHeight: 280,
    justifyContent: 'center',
    gap: 6,
    padding: 16,
    borderRadius: 52,
    borderWidth: 6,
    borderColor: darkColors.border,
    backgroundColor: darkColors.background,
  },
  row: { flexDirection: 'row', gap: 6 },
  panel: { flex: 1, height: 120, alignItems: 'center', padding: 6, borderRadius: radius.large },
  action: { flex: 1 },
});
