import { useTranslation } from 'react-i18next';

import { answerLeagueRequestCallable, type LeagueRequest } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { useLeagueRequests } from '../../hooks/leagues/leagueQueries';
import { useLeagueAction } from '../../hooks/leagues/useLeagueMutation';
import { useRequestText } from '../../hooks/leagues/useRequestText';
import { IconButton, ListGroup, ListRow } from '../common';

interface SentRequestsProps {
  type: LeagueRequest['type'];
  leagueId?: string;
}

/** Lists the user's unanswered requests of one type, each of which can be cancelled. */
export function SentRequests({ type, leagueId }: SentRequestsProps) {
  const { t } = useTranslation('leagues');
  const { userId } = useAccount();
  const { data: requests = [] } = useLeagueRequests();
  const sentRequests = requests.filter(
    (request) =>
      request.type === type &&
      request.senderId === userId &&
      (!leagueId || request.leagueId === leagueId),
  );
  if (sentRequests.length === 0) return null;

  return (
    <ListGroup title={t('request.waiting')}>
      {sentRequests.map((request) => (
        <SentRequestRow key={request.id} request={request} />
      ))}
    </ListGroup>
  );
}

function SentRequestRow({ request }: { request: LeagueRequest }) {
  const { t } = useTranslation('leagues');
  const { title, subtitle } = useRequestText(request);
  const cancel = useLeagueAction(answerLeagueRequestCallable);
  return (
    <ListRow
      icon="hourglass-outline"
      title={title}
      subtitle={subtitle}
      trailing={
        <IconButton
          icon="close"
          label={t('request.cancel', { name: title })}
          background={null}
          color="textMuted"
          disabled={cancel.isPending}
          onPress={() => cancel.mutate({ requestId: request.id, answer: 'decline' })}
        />
      }
    />
  );
}
