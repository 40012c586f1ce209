import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaguePreview } from '../../../models/leagues';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { Overline, Text } from '../common';
import { HeroCard } from './HeroCard';

interface LeaguePreviewCardProps {
  league: LeaguePreview;
}

export function LeaguePreviewCard({ league }: LeaguePreviewCardProps) {
  const { t } = useTranslation('leagues');
  const { formatLeagueDetails } = useLeagueText();
  return (
    <HeroCard>
      <Overline>{t(league.isMember ? 'join.alreadyMember' : 'invite.free')}</Overline>
      <View>
        <Text variant="title">{league.name}</Text>
        <Text color="textMuted">
          {joinDetails(formatLeagueDetails(league), t(`format.${league.format}`))}
        </Text>
      </View>
    </HeroCard>
  );
}
