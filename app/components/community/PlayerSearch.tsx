import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getUsernamePrefix, type Player } from '../../../models/community';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { usePlayerSearch } from '../../hooks/community/usePlayerSearch';
import { ListGroup, QueryContent, Skeleton, Text, TextField } from '../common';
import { PlayerRow } from './PlayerRow';

interface PlayerSearchProps {
  onSelect(player: Player): void;
  renderTrailing?(player: Player): ReactNode;
  /** Shown until something is typed. */
  placeholder?: ReactNode;
  autoFocus?: boolean;
}

/** A username field with its results. It relies on its parent to scroll. */
export function PlayerSearch({
  onSelect,
  renderTrailing,
  placeholder,
  autoFocus,
}: PlayerSearchProps) {
  const { t } = useTranslation('community');
  const [searchText, setSearchText] = useState('');
  const usernamePrefix = useDebouncedValue(getUsernamePrefix(searchText));
  const query = usePlayerSearch(usernamePrefix);

  function renderResults(players: Player[]) {
    if (players.length === 0) {
      return (
        <Text color="textMuted" align="center" aria-live="polite" style={styles.noResults}>
          {t('search.noResults', { prefix: usernamePrefix })}
        </Text>
      );
    }
    return (
      <ListGroup background={null}>
        {players.map((player) => (
          <PlayerRow
            key={player.id}
            userId={player.id}
            trailing={renderTrailing?.(player)}
            onPress={() => onSelect(player)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <View style={styles.search}>
      <TextField
        label={t('search.label')}
        isLabelHidden
        placeholder={t('search.label')}
        icon="search"
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {usernamePrefix ? (
        <QueryContent query={query} skeleton={<Skeleton rowCount={3} />}>
          {renderResults}
        </QueryContent>
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({ search: { gap: 12 }, noResults: { paddingVertical: 24 } });
