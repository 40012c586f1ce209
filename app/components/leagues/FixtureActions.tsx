import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  deleteFixtureCallable,
  findSide,
  getFixtureKey,
  isSameFixture,
  WORLD_LEAGUE_ID,
  type Fixture,
} from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useOwnLeagues } from '../../hooks/leagues/leagueQueries';
import { useLeagueAction } from '../../hooks/leagues/useLeagueMutation';
import { useOwnMatches } from '../../hooks/matches/useOwnMatches';
import { usePassGate } from '../../hooks/pass/usePassGate';
import { Button, ListGroup, ListRow } from '../common';

interface FixtureActionsProps {
  fixture: Fixture;
}

/** Offers what the user may do with a fixture, as a player and as the organiser. */
export function FixtureActions({ fixture }: FixtureActionsProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isOrganiser = useOwnLeagues().data?.some(
    ({ id, ownerId }) => id === fixture.leagueId && ownerId === userId,
  );
  const isPlayer = findSide(fixture, userId) !== null;
  const canManage = fixture.leagueId === WORLD_LEAGUE_ID ? isPlayer : isOrganiser;

  return (
    <>
      {isPlayer && <PlayerActions fixture={fixture} />}
      {isOrganiser && !isPlayer && fixture.status !== 'confirmed' && (
        <Button
          icon="hammer-outline"
          label={t('report.settle')}
          onPress={() => navigation.navigate('ReportResult', getFixtureKey(fixture))}
        />
      )}
      {canManage && fixture.status === 'scheduled' && <ManagerActions fixture={fixture} />}
    </>
  );
}

function PlayerActions({ fixture }: FixtureActionsProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { requireMatchAllowance } = usePassGate();
  const key = getFixtureKey(fixture);
  const ownMatches = useOwnMatches().filter(
    ({ leagueFixture }) => leagueFixture && isSameFixture(leagueFixture, key),
  );
  const finishedMatch = ownMatches.find(({ status }) => status === 'finished');
  const runningMatch = ownMatches.find(({ status }) => status === 'live' || status === 'paused');
  const isScheduled = fixture.status === 'scheduled';
  if (!isScheduled && !finishedMatch) return null;

  function openMatch() {
    if (runningMatch) navigation.navigate('LiveMatch', { matchId: runningMatch.id });
    else requireMatchAllowance(() => navigation.navigate('NewMatch', { fixture: key }));
  }

  return (
    <View style={styles.buttons}>
      {isScheduled && (
        <Button
          icon="play"
          label={t(runningMatch ? 'fixture.resume' : 'fixture.start')}
          onPress={openMatch}
        />
      )}
      {isScheduled && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('report.title')}
          onPress={() => navigation.navigate('ReportResult', key)}
        />
      )}
      {finishedMatch && (
        <Button
          variant="secondary"
          icon="book-outline"
          label={t('fixture.viewMatch')}
          onPress={() => navigation.navigate('MatchDetail', { matchId: finishedMatch.id })}
        />
      )}
    </View>
  );
}

function ManagerActions({ fixture }: FixtureActionsProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useLeagueAction(deleteFixtureCallable, () => navigation.goBack());
  const key = getFixtureKey(fixture);

  async function deleteFixture() {
    const isConfirmed = await confirm({
      title: t('fixture.deleteTitle'),
      message: t('fixture.teams', { home: fixture.homeName, away: fixture.awayName }),
      confirmLabel: t('fixture.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(key);
  }

  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title={t('fixture.reschedule')}
        onPress={() => navigation.navigate('RescheduleFixture', key)}
      />
      <ListRow
        icon="trash-outline"
        title={t('fixture.delete')}
        isDestructive
        disabled={deletion.isPending}
        onPress={deleteFixture}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
