import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findSide,
  getTeamName,
  getWinningSide,
  SIDES,
  type Fixture,
  type Side,
} from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { formatSetsWon, joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { Avatar, Overline, Text } from '../common';
import { HeroCard } from './HeroCard';

const AVATAR_SIZE = 56;

interface FixtureHeroProps {
  fixture: Fixture;
}

export function FixtureHero({ fixture }: FixtureHeroProps) {
  const { t } = useTranslation('leagues');
  const { formatScore } = useLeagueText();
  const { result } = fixture;
  return (
    <HeroCard>
      <Overline align="center" color={fixture.status === 'confirmed' ? 'success' : 'accentText'}>
        {t(`status.${fixture.status}`)}
      </Overline>
      <View style={styles.teams}>
        {SIDES.map((side) => (
          <TeamColumn key={side} fixture={fixture} side={side} />
        ))}
        <View style={styles.score}>
          <Text
            variant="number"
            size={result ? 44 : 28}
            color={result ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={1}
          >
            {result ? formatSetsWon(result.sets) : t('fixture.versus')}
          </Text>
        </View>
      </View>
      {result && (
        <Text variant="bodyStrong" align="center">
          {formatScore(result)}
        </Text>
      )}
    </HeroCard>
  );
}

function TeamColumn({ fixture, side }: FixtureHeroProps & { side: Side }) {
  const { t } = useTranslation('leagues');
  const { userId } = useAccount();
  const { formatTeamName } = useLeagueText();
  const { result, ratingChange } = fixture;
  const teamName = getTeamName(fixture, side);
  const isOwn = findSide(fixture, userId) === side;
  const ratingSign = result && getWinningSide(result.sets) === side ? '+' : '−';

  return (
    <View style={styles.team}>
      <Avatar
        name={teamName}
        size={AVATAR_SIZE}
        background={isOwn ? 'accent' : 'border'}
        color={isOwn ? 'onAccent' : 'text'}
      />
      <Text variant="bodyStrong" align="center" numberOfLines={3} style={styles.teamName}>
        {formatTeamName(teamName)}
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {joinDetails(t(`side.${side}`), ratingChange !== null && `${ratingSign}${ratingChange}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', gap: 20, marginHorizontal: -8 },
  team: { flex: 1, alignItems: 'center' },
  teamName: { marginTop: 8 },
  // The score lies between the avatars, so that each name has half the card's width.
  score: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
