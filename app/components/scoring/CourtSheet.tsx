import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { substitutionFormSchema } from '../../../models/scoring/lineupText';
import type { CourtPlayer, Scoreboard } from '../../hooks/scoring/useScoreboard';
import { useSheetCommands } from '../../hooks/scoring/useSheetCommands';
import { Button, ErrorBanner, FormField, Sheet, Text } from '../common';
import { CourtView } from './CourtView';

interface CourtSheetProps {
  board: Scoreboard;
  initialPlayer?: CourtPlayer;
}

/** The court with the current rotations. The scorer makes substitutions in it. */
export function CourtSheet({ board, initialPlayer }: CourtSheetProps) {
  const { t } = useTranslation('scoring');
  const { match, state, canPlay, closeSheet } = board;
  const [player, setPlayer] = useState(initialPlayer);
  const { error, sendCommands } = useSheetCommands(match.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(substitutionFormSchema),
    defaultValues: { playerNumber: '' },
  });

  if (!canPlay) {
    return (
      <Sheet isVisible title={t('court.title')} onClose={closeSheet}>
        <CourtView board={board} />
      </Sheet>
    );
  }

  const replacedNumber = player ? (state.lineups[player.team][player.slot - 1] ?? null) : null;
  const submitForm = handleSubmit(({ playerNumber }) => {
    if (player && sendCommands({ type: 'substitutePlayer', ...player, playerNumber })) closeSheet();
  });

  return (
    <Sheet
      isVisible
      title={t('substitution.title')}
      onClose={closeSheet}
      footer={<Button label={t('substitution.submit')} disabled={!player} onPress={submitForm} />}
    >
      <CourtView board={board} selectedPlayer={player} onSelectPlayer={setPlayer} />
      {player ? (
        <FormField
          control={control}
          name="playerNumber"
          label={
            replacedNumber === null
              ? t('substitution.replacePosition')
              : t('substitution.replaceNumber', { number: replacedNumber })
          }
          invalidMessage={t('lineup.invalidNumber')}
          icon="shirt-outline"
          inputMode="numeric"
          maxLength={2}
          autoFocus
          onSubmitEditing={() => void submitForm()}
        />
      ) : (
        <Text color="textMuted">{t('substitution.hint')}</Text>
      )}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
