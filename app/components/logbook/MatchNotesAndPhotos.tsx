import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMatchPhotos } from '../../hooks/logbook/useMatchPhotos';
import { usePhotoSources } from '../../hooks/logbook/usePhotoSources';
import { useMatchStore } from '../../hooks/matches/useMatchStore';
import { Button, ListGroup } from '../common';
import { NoteRow } from './NoteRow';
import { PhotoNotices } from './PhotoNotices';
import { PhotoSourceMenu } from './PhotoSourceMenu';
import { PhotoStrip } from './PhotoStrip';

interface MatchNotesAndPhotosProps {
  matchId: string;
}

/** The summary's Add notes and Add photos, with what was added. Only for the match's owner. */
export function MatchNotesAndPhotos({ matchId }: MatchNotesAndPhotosProps) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const match = useMatchStore((state) => state.matches.get(matchId));
  const { photos, hasLoadFailed, reload } = useMatchPhotos(matchId);
  const sources = usePhotoSources(matchId, photos.length);
  if (match?.role !== 'owner') return null;

  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <View style={styles.section}>
      {(match.notes !== '' || match.goals !== '') && (
        <ListGroup>
          {match.goals !== '' && <NoteRow match={match} field="goals" />}
          {match.notes !== '' && <NoteRow match={match} field="notes" />}
        </ListGroup>
      )}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <PhotoNotices photos={photos} hasLoadFailed={hasLoadFailed} onReload={reload} />
      <View style={styles.buttons}>
        {match.notes === '' && (
          <Button
            {...buttonProps}
            label={t('notes.add')}
            icon="create-outline"
            onPress={() => navigation.navigate('MatchNotes', { matchId, field: 'notes' })}
          />
        )}
        {sources.canAdd && (
          <Button
            {...buttonProps}
            label={t('photos.add')}
            icon="camera-outline"
            isLoading={sources.isAdding}
            onPress={sources.openMenu}
          />
        )}
      </View>
      <PhotoSourceMenu sources={sources} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
