import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type MatchNotes,
  matchNotesSchema,
  type MatchView,
  MAX_NOTE_LENGTH,
} from '../../../models/matches';
import { Button, FormField, Screen } from '../../components/common';
import { MatchLoader } from '../../components/logbook/MatchLoader';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useSaveAndClose } from '../../hooks/logbook/useSaveAndClose';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import type { ScreenProps } from '../../navigation/params';

const FIELDS = ['goals', 'notes'] as const;

export function MatchNotesScreen({ route: { params } }: ScreenProps<'MatchNotes'>) {
  const { t } = useTranslation('logbook');
  return (
    <MatchLoader matchId={params.matchId} title={t('notes.title')}>
      {(match) => <NotesForm match={match} focusedField={params.field} />}
    </MatchLoader>
  );
}

interface NotesFormProps {
  match: MatchView;
  focusedField: keyof MatchNotes;
}

function NotesForm({ match, focusedField }: NotesFormProps) {
  const { t } = useTranslation(['logbook', 'common']);
  const { formatNumber } = useFormatters();
  const { updateNotes } = useMatchActions();
  const form = useForm({
    resolver: zodResolver(matchNotesSchema),
    defaultValues: matchNotesSchema.parse(match),
    mode: 'onChange',
  });
  const saveChanges = useSaveAndClose(form, (changes) => updateNotes(match.id, changes));

  return (
    <Screen
      title={t('notes.title')}
      subtitle={t('notes.private')}
      footer={<Button label={t('common:save')} onPress={saveChanges} />}
    >
      {FIELDS.map((field) => (
        <FormField
          key={field}
          control={form.control}
          name={field}
          label={t(`fields.${field}`)}
          placeholder={t(`notes.prompt.${field}`)}
          invalidMessage={t('edit.tooLong', { max: formatNumber(MAX_NOTE_LENGTH) })}
          autoFocus={field === focusedField}
          multiline
        />
      ))}
    </Screen>
  );
}
