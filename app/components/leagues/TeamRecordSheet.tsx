import { useTranslation } from 'react-i18next';

import { computeRatio, countResults, type RankedMember } from '../../../models/leagues';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLeagueText } from '../../hooks/leagues/useLeagueText';
import { ListGroup, ListRow, Sheet, Text } from '../common';

interface TeamRecordSheetProps {
  member: RankedMember;
  onClose(): void;
}

/** Shows every figure that decides a team's rank, in the order in which they apply. */
export function TeamRecordSheet({
  member: { rank, teamName, record },
  onClose,
}: TeamRecordSheetProps) {
  const { t } = useTranslation('leagues');
  const { formatNumber } = useFormatters();
  const { formatTeamName } = useLeagueText();

  function formatRatio(wonCount: number, lostCount: number): string {
    return wonCount + lostCount === 0 ? '–' : formatNumber(computeRatio(wonCount, lostCount));
  }

  const figures = [
    { title: t('standings.points'), value: formatNumber(record.points) },
    {
      title: t('standings.wins'),
      subtitle: t('standings.played', { count: countResults(record) }),
      value: formatNumber(record.winCount),
    },
    {
      title: t('standings.setRatio'),
      subtitle: `${record.setsWon}:${record.setsLost}`,
      value: formatRatio(record.setsWon, record.setsLost),
    },
    {
      title: t('standings.pointRatio'),
      subtitle: `${record.ralliesWon}:${record.ralliesLost}`,
      value: formatRatio(record.ralliesWon, record.ralliesLost),
    },
  ];

  return (
    <Sheet isVisible title={`${rank}. ${formatTeamName(teamName)}`} onClose={onClose}>
      <ListGroup>
        {figures.map(({ value, ...row }) => (
          <ListRow key={row.title} {...row} trailing={<Text variant="number">{value}</Text>} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
