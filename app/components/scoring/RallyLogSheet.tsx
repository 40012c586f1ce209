import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deriveSetTimeline, getOpposingTeam, type Rally } from '../../../models/scoring';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useRallyTimes } from '../../hooks/matches/useRallyTimes';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { useSheetCommands } from '../../hooks/scoring/useSheetCommands';
import { EmptyState, ErrorBanner, ListGroup, SegmentedControl, Sheet, Text } from '../common';
import { RallyLogRow } from './RallyLogRow';

interface RallyLogSheetProps {
  board: Scoreboard;
}

export function RallyLogSheet({
  board: { match, state, names, canPlay, closeSheet },
}: RallyLogSheetProps) {
  const { t } = useTranslation('scoring');
  const confirm = useConfirm();
  const rallyTimes = useRallyTimes(match.id);
  const { error, sendCommands } = useSheetCommands(match.id);
  const currentIndex = state.currentSet.index;
  const [selectedIndex, setSelectedIndex] = useState(
    state.isSetBreak ? currentIndex - 1 : currentIndex,
  );
  // Another phone's undo can take back the selected set.
  const setIndex = Math.min(selectedIndex, currentIndex);
  const rows = deriveSetTimeline(match.log, setIndex)
    .map((entry, index) => ({ entry, key: `${setIndex}-${index}` }))
    .reverse();
  const canCorrect = canPlay && setIndex === currentIndex && rows.length > 0;

  async function correctRally({ seq, winner: loggedWinner }: Rally): Promise<void> {
    const winner = getOpposingTeam(loggedWinner);
    const isConfirmed = await confirm({
      title: t('rallyLog.correctTitle', { team: names[winner] }),
      message: t('rallyLog.correctMessage'),
      confirmLabel: t('rallyLog.correctConfirm'),
    });
    if (isConfirmed && sendCommands({ type: 'correctRally', seq, winner })) closeSheet();
  }

  return (
    <Sheet
      isVisible
      title={t('rallyLog.title')}
      onClose={closeSheet}
      footer={error ? <ErrorBanner error={error} /> : null}
    >
      {state.sets.length > 1 && (
        <SegmentedControl
          label={t('rallyLog.title')}
          options={state.sets.map(({ index }) => ({
            value: index,
            label: t('board.set', { set: index }),
          }))}
          value={setIndex}
          onChange={setSelectedIndex}
        />
      )}
      {canCorrect && (
        <Text variant="secondary" color="textMuted">
          {t('rallyLog.correctHint')}
        </Text>
      )}
      {rows.length === 0 ? (
        <EmptyState title={t('rallyLog.empty')} />
      ) : (
        <ListGroup background={null}>
          {rows.map(({ entry, key }) => (
            <RallyLogRow
              key={key}
              entry={entry}
              names={names}
              rallyTimes={rallyTimes}
              onCorrect={canCorrect ? correctRally : undefined}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
