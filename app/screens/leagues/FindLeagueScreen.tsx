import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  sendLeagueRequestCallable,
  type LeaguePreview,
} from '../../../models/leagues';
import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  TextField,
} from '../../components/common';
import { TeamNameSheet } from '../../components/leagues/TeamNameSheet';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { useToast } from '../../hooks/common/useToast';
import { useLeagueRequests } from '../../hooks/leagues/leagueQueries';
import { useFoundLeagues } from '../../hooks/leagues/useFoundLeagues';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { joinDetails, useLeagueText } from '../../hooks/leagues/useLeagueText';
import { useRequestPushPermission } from '../../hooks/notifications/useRequestPushPermission';
import type { ScreenProps } from '../../navigation/params';

export function FindLeagueScreen({ navigation }: ScreenProps<'FindLeague'>) {
  const { t } = useTranslation('leagues');
  const [text, setText] = useState('');
  const searchedText = useDebouncedValue(text).trim();
  const search = useFoundLeagues({ by: 'text', text: searchedText });

  const results = (
    <QueryContent query={search}>
      {(leagues) =>
        leagues.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('find.emptyTitle')}
            message={t('find.emptyMessage')}
            action={{ label: t('join.action'), onPress: () => navigation.replace('JoinLeague') }}
          />
        ) : (
          <ListGroup background={null}>
            {leagues.map((league) => (
              <FoundLeagueRow
                key={league.id}
                league={league}
                onOpen={() => navigation.navigate('LeagueDetail', { leagueId: league.id })}
              />
            ))}
          </ListGroup>
        )
      }
    </QueryContent>
  );

  return (
    <Screen title={t('find.title')}>
      <TextField
        label={t('find.placeholder')}
        placeholder={t('find.placeholder')}
        isLabelHidden
        icon="search"
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setText}
      />
      {searchedText.length >= MIN_SEARCH_LENGTH ? (
        results
      ) : (
        <EmptyState icon="location" title={t('find.introTitle')} message={t('find.introMessage')} />
      )}
    </Screen>
  );
}

function FoundLeagueRow({ league, onOpen }: { league: LeaguePreview; onOpen(): void }) {
  const { t } = useTranslation('leagues');
  const { showMessage } = useToast();
  const { formatLeagueDetails } = useLeagueText();
  const requestPushPermission = useRequestPushPermission();
  const [isNaming, setIsNaming] = useState(false);
  const request = useLeagueMutation(sendLeagueRequestCallable, {
    onSuccess: () => {
      setIsNaming(false);
      showMessage(t('find.requested'));
      requestPushPermission();
    },
  });
  const isRequested = useLeagueRequests().data?.some(
    ({ type, leagueId }) => type === 'joinRequest' && leagueId === league.id,
  );

  const row = { leading: <Avatar name={league.name} />, title: league.name };
  const details = joinDetails(formatLeagueDetails(league), t(`format.${league.format}`));
  if (league.isMember)
    return (
      <ListRow {...row} subtitle={joinDetails(details, t('join.alreadyMember'))} onPress={onOpen} />
    );

  return (
    <>
      <ListRow
        {...row}
        subtitle={joinDetails(details, isRequested && t('find.requested'))}
        onPress={isRequested ? undefined : () => setIsNaming(true)}
      />
      <TeamNameSheet
        isVisible={isNaming}
        title={league.name}
        message={t('find.requestMessage')}
        submitLabel={t('find.request')}
        submission={request}
        onSubmit={(teamName) =>
          request.mutate({ type: 'joinRequest', leagueId: league.id, teamName })
        }
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
