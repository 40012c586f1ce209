import { useTranslation } from 'react-i18next';

import { getTeamName, SIDES, type Fixture, type Side } from '../../../models/leagues';
import { getSetsToWin } from '../../../models/scoring';
import { Icon, ListGroup, ListRow, Text } from '../common';

interface ForfeitFieldProps {
  fixture: Fixture;
  value: Side | null;
  isMissing: boolean;
  onChange(side: Side): void;
}

export function ForfeitField({ fixture, value, isMissing, onChange }: ForfeitFieldProps) {
  const { t } = useTranslation('leagues');
  return (
    <>
      <ListGroup
        title={t('report.whoForfeits')}
        footnote={t('report.forfeitNote', { sets: getSetsToWin(fixture.format) })}
      >
        {SIDES.map((side) => (
          <ListRow
            key={side}
            role="radio"
            aria-checked={value === side}
            title={getTeamName(fixture, side) ?? ''}
            trailing={
              <Icon
                name={value === side ? 'radio-button-on' : 'radio-button-off'}
                color={value === side ? 'accentText' : 'textMuted'}
              />
            }
            onPress={() => onChange(side)}
          />
        ))}
      </ListGroup>
      {isMissing && (
        <Text variant="secondary" color="danger" role="alert">
          {t('schedule.chooseTeam')}
        </Text>
      )}
    </>
  );
}
