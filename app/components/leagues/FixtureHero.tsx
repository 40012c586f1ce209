import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findSide,
  getTeamName,
  getWinningSide,
  type Fixture,
  type Side,
} from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { formatSetsWon, joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { Avatar, Overline, Text } from '../common';
import { HeroCard } from './HeroCard';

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
        <TeamColumn fixture={fixture} side="home" />
        <Text
          variant="number"
          size={result ? 48 : 28}
          color={result ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1}
          style={!result && styles.versus}
        >
          {result ? formatSetsWon(result.sets) : t('fixture.versus')}
        </Text>
        <TeamColumn fixture={fixture} side="away" />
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
        size={56}
        background={isOwn ? 'accent' : 'border'}
        color={isOwn ? 'onAccent' : 'text'}
      />
      <Text variant="bodyStrong" align="center" numberOfLines={3}>
        {formatTeamName(teamName)}
      </Text>
      <Text variant="secondary" color="textMuted" align="center">
        {joinDetails(t(`side.${side}`), ratingChange !== null && `${ratingSign}${ratingChange}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  teams: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  team: { flex: 1, alignItems: 'center', gap: 4 },
  versus: { paddingTop: 12 },
});
