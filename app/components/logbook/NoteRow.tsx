import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchNotes, MatchView } from '../../../models/matches';
import { Icon, Text, Touchable } from '../common';

const FIELD_ICONS = { notes: 'create-outline', goals: 'flag-outline' } as const;

interface NoteRowProps {
  match: MatchView;
  field: keyof MatchNotes;
}

export function NoteRow({ match, field }: NoteRowProps) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const title = t(`fields.${field}`);
  const text = match[field] || t(`notes.prompt.${field}`);

  return (
    <Touchable
      aria-label={`${title}, ${text}`}
      onPress={() => navigation.navigate('MatchNotes', { matchId: match.id, field })}
      style={styles.row}
    >
      <Icon name={FIELD_ICONS[field]} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color={match[field] ? 'text' : 'textMuted'}>{text}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
