import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWatchConflict } from '../../hooks/native/useWatchConflict';
import { Banner } from '../common';
import { ScoreChoiceSheet } from '../matches/ScoreChoiceSheet';

interface WatchConflictBannerProps {
  /** Without it, the banner covers every match. */
  matchId?: string;
}

/** Asks which score is right after phone and watch both scored while apart. */
export function WatchConflictBanner({ matchId }: WatchConflictBannerProps) {
  const conflict = useWatchConflict(matchId);
  return conflict && <ScoreChoice key={conflict.match.id} {...conflict} />;
}

type ScoreChoiceProps = NonNullable<ReturnType<typeof useWatchConflict>>;

function ScoreChoice({ match, watchLog, keepPhoneScore, keepWatchScore }: ScoreChoiceProps) {
  const { t } = useTranslation(['native', 'matches']);
  const isScreenFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(true);

  function chooseWatchScore() {
    // A failed takeover is reported in a toast, which the sheet would cover.
    setIsOpen(false);
    keepWatchScore();
  }

  const phoneOption = {
    label: match.isController ? t('matches:conflict.thisPhone') : t('matches:conflict.otherPhone'),
    log: match.log,
    actionLabel: match.isController
      ? t('matches:conflict.useThisPhone')
      : t('matches:conflict.useOtherPhone'),
    onSelect: keepPhoneScore,
  };
  const watchOption = {
    label: t('conflict.watch'),
    log: watchLog,
    actionLabel: t('conflict.useWatch'),
    onSelect: match.canScore ? chooseWatchScore : undefined,
  };

  return (
    <>
      <Banner
        icon="git-compare-outline"
        tone="accent"
        title={t('conflict.banner')}
        action={{ label: t('matches:conflict.choose'), onPress: () => setIsOpen(true) }}
      />
      <ScoreChoiceSheet
        visible={isOpen && isScreenFocused}
        title={t('matches:conflict.title')}
        message={t('conflict.message')}
        teamAName={match.teamAName}
        teamBName={match.teamBName}
        options={[phoneOption, watchOption]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
