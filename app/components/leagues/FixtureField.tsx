import { useTranslation } from 'react-i18next';

import type { FixtureKey } from '../../../models/leagues';
import { usePlayableFixtures, type FixtureSetup } from '../../hooks/leagues/useFixtureSetup';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { ListGroup } from '../common';
import { SelectRow } from './SelectRow';

interface FixtureFieldProps {
  value: FixtureKey | null;
  onChange(setup: FixtureSetup | null): void;
}

function toOptionValue({ leagueId, fixtureId }: FixtureKey): string {
  return `${leagueId}/${fixtureId}`;
}

/** Chooses the fixture that a new match is played for. Renders nothing when there is none. */
export function FixtureField({ value, onChange }: FixtureFieldProps) {
  const { t } = useTranslation('leagues');
  const { formatDueDate, formatOwnFixture } = useLeagueText();
  const playableFixtures = usePlayableFixtures();
  if (playableFixtures.length === 0) return null;

  const options = playableFixtures.map((playable) => ({
    value: toOptionValue(playable.setup.link),
    label: joinDetails(playable.setup.teamBName, formatDueDate(playable.fixture.dueDate)),
    subtitle: formatOwnFixture(playable),
    setup: playable.setup,
  }));
  return (
    <ListGroup>
      <SelectRow<string | null>
        icon="trophy-outline"
        title={t('link.field')}
        options={[{ value: null, label: t('link.none') }, ...options]}
        value={value && toOptionValue(value)}
        onChange={(selected) =>
          onChange(options.find((option) => option.value === selected)?.setup ?? null)
        }
      />
    </ListGroup>
  );
}
