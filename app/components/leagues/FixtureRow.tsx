import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  countSetsWon,
  findSide,
  getFixtureKey,
  getTeamName,
  getWinningSide,
  SIDES,
  type Fixture,
  type Side,
} from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { Icon, Text, Touchable } from '../common';
import { DateBlock } from './DateBlock';

interface FixtureRowProps {
  fixture: Fixture;
}

export function FixtureRow({ fixture }: FixtureRowProps) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { formatDueDate, formatDueTime, formatRound, formatScore, formatTeamName } =
    useLeagueText();
  const { result, isDisputed } = fixture;

  const score = result && formatScore(result);
  const details = joinDetails(
    formatRound(fixture),
    score ?? joinDetails(formatDueTime(fixture), fixture.venue),
  );
  const notice =
    fixture.status === 'reported' ? t('status.reported') : isDisputed && t('status.disputed');
  const teams = t('fixture.teams', {
    home: formatTeamName(fixture.homeName),
    away: formatTeamName(fixture.awayName),
  });

  return (
    <Touchable
      aria-label={joinDetails(teams, formatDueDate(fixture.dueDate), details, notice)}
      onPress={() => navigation.navigate('Fixture', getFixtureKey(fixture))}
      style={styles.row}
    >
      <DateBlock dueDate={fixture.dueDate} caption="month" captionColor="textMuted" />
      <View style={styles.fill}>
        {SIDES.map((side) => (
          <TeamLine key={side} fixture={fixture} side={side} />
        ))}
        {details ? (
          <Text variant="secondary" color="textMuted">
            {details}
          </Text>
        ) : null}
        {notice ? (
          <Text variant="secondaryStrong" color={isDisputed ? 'danger' : 'accentText'}>
            {notice}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

function TeamLine({ fixture, side }: { fixture: Fixture; side: Side }) {
  const { userId } = useAccount();
  const { formatTeamName } = useLeagueText();
  const { result } = fixture;
  const hasLost = result !== null && getWinningSide(result.sets) !== side;
  return (
    <View style={styles.teamLine}>
      <Text
        variant={hasLost ? 'body' : 'bodyStrong'}
        color={findSide(fixture, userId) === side ? 'accentText' : 'text'}
        numberOfLines={1}
        style={styles.fill}
      >
        {formatTeamName(getTeamName(fixture, side))}
      </Text>
      {result && (
        <Text variant="number" size={20} color={hasLost ? 'textMuted' : 'text'}>
          {countSetsWon(result.sets, side)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  fill: { flex: 1 },
  teamLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
