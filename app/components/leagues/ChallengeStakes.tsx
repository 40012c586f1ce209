import { useTranslation } from 'react-i18next';

import { computeRatingChange, type RankedMember } from '../../../models/leagues';
import { useOwnRank } from '../../hooks/leagues/leagueQueries';
import { Text } from '../common';
import { HeroCard } from './HeroCard';
import { RankSummary } from './RankSummary';

interface ChallengeStakesProps {
  opponent: RankedMember;
}

/** Shows the opponent, and the rating that a match against them would move. */
export function ChallengeStakes({ opponent }: ChallengeStakesProps) {
  const { t } = useTranslation('leagues');
  const { data: ownMember } = useOwnRank();
  return (
    <HeroCard>
      <Text variant="heading" numberOfLines={2}>
        {opponent.teamName}
      </Text>
      <RankSummary member={opponent} />
      {ownMember && (
        <Text variant="bodyStrong">
          {t('challenge.stakes', {
            gain: computeRatingChange(ownMember.rating, opponent.rating),
            loss: computeRatingChange(opponent.rating, ownMember.rating),
          })}
        </Text>
      )}
    </HeroCard>
  );
}
