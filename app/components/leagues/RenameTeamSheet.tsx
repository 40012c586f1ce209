import { useTranslation } from 'react-i18next';

import { renameLeagueTeamCallable } from '../../../models/leagues';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { TeamNameSheet } from './TeamNameSheet';

interface RenameTeamSheetProps {
  isVisible: boolean;
  leagueId: string;
  initialName: string | null | undefined;
  onClose(): void;
}

export function RenameTeamSheet({ leagueId, ...sheetProps }: RenameTeamSheetProps) {
  const { t } = useTranslation(['leagues', 'common']);
  const rename = useLeagueMutation(renameLeagueTeamCallable, { onSuccess: sheetProps.onClose });
  return (
    <TeamNameSheet
      {...sheetProps}
      title={t('teamName.rename')}
      submitLabel={t('common:save')}
      submission={rename}
      onSubmit={(teamName) => rename.mutate({ leagueId, teamName })}
    />
  );
}
