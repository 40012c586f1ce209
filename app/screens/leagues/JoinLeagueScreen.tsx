import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
  joinLeagueCallable,
  normalizeInviteCode,
  teamNameFormSchema,
} from '../../../models/leagues';
import { AccountGate } from '../../components/account/AccountGate';
import { Button, ErrorBanner, Screen, Skeleton, TextField } from '../../components/common';
import { LeaguePreviewCard } from '../../components/leagues/LeaguePreviewCard';
import { OtherWaysToJoin } from '../../components/leagues/OtherWaysToJoin';
import { TeamNameField } from '../../components/leagues/TeamNameField';
import { typography } from '../../config/theme';
import { useAccount } from '../../hooks/account/useAccount';
import { useFoundLeagues } from '../../hooks/leagues/useFoundLeagues';
import { useLeagueMutation } from '../../hooks/leagues/useLeagueMutation';
import { useRequestPushPermission } from '../../hooks/notifications/useRequestPushPermission';
import type { ScreenProps } from '../../navigation/params';

export function JoinLeagueScreen(props: ScreenProps<'JoinLeague'>) {
  const { t } = useTranslation('leagues');
  const { isSignedIn } = useAccount();
  // The key starts the form again when another link arrives while it is open.
  if (isSignedIn) return <JoinLeagueForm key={props.route.params?.code} {...props} />;
  return (
    <Screen title={t('join.title')}>
      <AccountGate message={t('guestMessage')} />
    </Screen>
  );
}

function JoinLeagueForm({ navigation, route }: ScreenProps<'JoinLeague'>) {
  const { t } = useTranslation('leagues');
  const { displayName } = useAccount();
  const requestPushPermission = useRequestPushPermission();
  const linkCode = route.params?.code;
  const [code, setCode] = useState(linkCode ? formatInviteCode(linkCode) : '');
  const [hasSubmitted, setHasSubmitted] = useState(Boolean(linkCode));
  const lookup = useFoundLeagues({ by: 'code', code });
  const league = lookup.data?.[0];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(teamNameFormSchema),
    defaultValues: { teamName: displayName ?? '' },
  });
  const join = useLeagueMutation(joinLeagueCallable, {
    onSuccess: (params) => {
      navigation.replace('LeagueDetail', params);
      requestPushPermission();
    },
  });

  const isComplete = hasSubmitted || normalizeInviteCode(code).length >= INVITE_CODE_LENGTH;
  const isMalformed = isComplete && !inviteCodeSchema.safeParse(code).success;
  const submitName = handleSubmit(({ teamName }) => join.mutate({ by: 'code', code, teamName }));

  function changeCode(text: string) {
    setCode(text);
    setHasSubmitted(false);
    join.reset();
  }

  const footer = league?.isMember ? (
    <Button
      label={t('join.open')}
      onPress={() => navigation.replace('LeagueDetail', { leagueId: league.id })}
    />
  ) : (
    <>
      <ErrorBanner error={join.error} />
      <Button label={t('join.submit')} isLoading={join.isPending} onPress={submitName} />
    </>
  );

  return (
    <Screen title={t('join.title')} footer={league && footer}>
      <TextField
        label={t('join.code')}
        hint={league ? undefined : t('join.codeHint')}
        error={isMalformed ? t('join.codeInvalid', { length: INVITE_CODE_LENGTH }) : null}
        value={code}
        placeholder="XXXX-XXXX"
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onChangeText={changeCode}
        onSubmitEditing={() => setHasSubmitted(true)}
        style={styles.code}
      />
      {lookup.isFetching ? (
        <Skeleton rowCount={1} cardHeight={112} />
      ) : (
        <ErrorBanner error={lookup.error} onRetry={() => void lookup.refetch()} />
      )}
      {league && <LeaguePreviewCard league={league} />}
      {league && !league.isMember && (
        <TeamNameField
          control={control}
          name="teamName"
          onSubmitEditing={() => void submitName()}
        />
      )}
      {!league && <OtherWaysToJoin />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typography.number.fontFamily,
    fontSize: 28,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
