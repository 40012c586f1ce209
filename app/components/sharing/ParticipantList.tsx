import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { Button, ListGroup, SectionHeader } from '../common';
import { ParticipantRow } from './ParticipantRow';

/** Each row loads a profile, and a match has up to 200 participants. */
const INITIAL_ROW_COUNT = 12;

interface ParticipantListProps {
  match: MatchView;
  /** True lists the owner and everyone who has access; false lists only recipients. */
  isLive: boolean;
}

export function ParticipantList({ match, isLive }: ParticipantListProps) {
  const { t } = useTranslation('sharing');
  const [isExpanded, setIsExpanded] = useState(false);
  const userIds =
    isLive && match.ownerId ? [match.ownerId, ...match.participantIds] : match.recipientIds;
  const visibleIds = isExpanded ? userIds : userIds.slice(0, INITIAL_ROW_COUNT);
  if (userIds.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t(isLive ? 'participants.inMatch' : 'participants.sentTo')} />
      <ListGroup background={null}>
        {visibleIds.map((userId) => (
          <ParticipantRow key={userId} match={match} userId={userId} isLive={isLive} />
        ))}
      </ListGroup>
      {visibleIds.length < userIds.length && (
        <Button
          variant="secondary"
          label={t('participants.showAll', { total: userIds.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
