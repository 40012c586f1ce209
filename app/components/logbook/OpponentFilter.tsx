import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getOpponentKey, groupByOpponent, type StatsMatch } from '../../../models/stats';
import { normalizeSearchText } from '../../../models/text';
import { Chip, Icon, ListGroup, ListRow, Sheet, Text, TextField } from '../common';

const MIN_SEARCHABLE_COUNT = 9;
const MAX_LISTED_COUNT = 50;

interface OpponentFilterProps {
  matches: readonly StatsMatch[];
  opponentKey: string | null;
  onChange(opponentKey: string | null): void;
}

export function OpponentFilter({ matches, opponentKey, onChange }: OpponentFilterProps) {
  const { t } = useTranslation('logbook');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('fields.opponent');
  const name =
    opponentKey &&
    (matches.find((match) => getOpponentKey(match) === opponentKey)?.opponent ?? opponentKey);

  function selectOpponent(selectedKey: string | null) {
    setIsOpen(false);
    onChange(selectedKey);
  }

  return (
    <>
      <Chip
        label={name ?? title}
        aria-label={`${title}, ${name ?? t('filters.allOpponents')}`}
        trailingIcon="chevron-down"
        isSelected={name !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <OpponentOptions matches={matches} opponentKey={opponentKey} onChange={selectOpponent} />
      </Sheet>
    </>
  );
}

function OpponentOptions({ matches, opponentKey, onChange }: OpponentFilterProps) {
  const { t } = useTranslation(['logbook', 'stats']);
  const [searchText, setSearchText] = useState('');
  const opponents = useMemo(() => groupByOpponent(matches), [matches]);
  const searchKey = normalizeSearchText(searchText);
  const listedOpponents = opponents
    .filter(({ key }) => key.includes(searchKey))
    .slice(0, MAX_LISTED_COUNT);
  const options = [{ key: null, name: t('filters.allOpponents'), matches }, ...listedOpponents];

  return (
    <>
      {opponents.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label={t('filters.search')}
          placeholder={t('filters.search')}
          isLabelHidden
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      <ListGroup>
        {options.map(({ key, name, matches: { length } }) => (
          <ListRow
            key={JSON.stringify(key)}
            role="radio"
            aria-checked={key === opponentKey}
            title={name}
            subtitle={t('stats:matchCount', { count: length })}
            trailing={key === opponentKey && <Icon name="checkmark-circle" color="accentText" />}
            onPress={() => onChange(key)}
          />
        ))}
      </ListGroup>
      {listedOpponents.length === 0 && <Text color="textMuted">{t('filters.noOpponent')}</Text>}
    </>
  );
}
