import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getStartingLineup, isLineupEmpty, TEAMS } from '../../../models/scoring';
import { shortenName } from '../../hooks/scoring/teamNames';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Card, Divider, ListGroup, ListRow, Text, type IconName } from '../common';
import { TeamChoice } from './TeamChoice';

interface NextSetCardProps {
  board: Scoreboard;
}

/** Who serves, who stands where and, before the deciding set, the toss. */
export function NextSetCard({ board }: NextSetCardProps) {
  const { t } = useTranslation('scoring');
  const { match, state, names, sides, canPlay, sendCommand, swapSides, openSheet } = board;
  const {
    servingTeam,
    currentSet: { index, target },
  } = state;
  const isTossEditable = state.isDecidingSet && canPlay;
  const hasLineups = TEAMS.some((team) => !isLineupEmpty(state.lineups[team]));

  function describeLineups(): string {
    if (!hasLineups) return t('setBreak.noLineups');
    const isUnchanged = TEAMS.every((team) =>
      getStartingLineup(match.log, index - 1, team).every(
        (playerNumber, offset) => playerNumber === state.lineups[team][offset],
      ),
    );
    return isUnchanged
      ? t('setBreak.sameLineups', { set: index - 1 })
      : t('setBreak.newLineups', { set: index });
  }

  return (
    <Card style={styles.card}>
      <Text variant="section" role="heading">
        {t(isTossEditable ? 'setBreak.toss' : 'setBreak.nextSet', { set: index, target })}
      </Text>
      {isTossEditable && (
        <TeamChoice
          label={t('firstServer.question')}
          names={names}
          value={servingTeam}
          background="raised"
          onChange={(team) => sendCommand({ type: 'setFirstServer', setIndex: index, team })}
        />
      )}
      <View style={styles.rows}>
        <Divider />
        <ListGroup background={null}>
          {!isTossEditable && (
            <ListRow
              icon="arrow-redo-outline"
              title={
                servingTeam
                  ? t('setBreak.servesFirst', { team: shortenName(names[servingTeam]) })
                  : t('setBreak.awaitingToss')
              }
            />
          )}
          <ActionRow
            icon="swap-horizontal"
            title={t('setBreak.onTheLeft', { team: shortenName(names[sides[0]]) })}
            actionLabel={t('setBreak.swap')}
            onPress={swapSides}
          />
          {canPlay && (
            <ActionRow
              icon="shirt-outline"
              title={describeLineups()}
              actionLabel={t(hasLineups ? 'setBreak.change' : 'setBreak.add')}
              onPress={() => openSheet({ name: 'lineups' })}
            />
          )}
        </ListGroup>
      </View>
    </Card>
  );
}

interface ActionRowProps {
  icon: IconName;
  title: string;
  actionLabel: string;
  onPress(): void;
}

function ActionRow({ actionLabel, ...props }: ActionRowProps) {
  return (
    <ListRow
      {...props}
      aria-label={`${props.title}, ${actionLabel}`}
      trailing={
        <Text variant="bodyStrong" color="accentText">
          {actionLabel}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12, paddingBottom: 0 },
  rows: { marginTop: 4 },
});
