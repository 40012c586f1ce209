import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { useToast } from '../../hooks/common/useToast';
import { useMatchActions } from '../../hooks/matches/useMatchActions';
import { Button } from '../common';

interface TakeOverButtonProps {
  match: MatchView;
  style?: StyleProp<ViewStyle>;
}

export function TakeOverButton({ match, style }: TakeOverButtonProps) {
  const { t } = useTranslation('matches');
  const { showError } = useToast();
  const { takeOver } = useMatchActions();
  // A takeover must not wait for the network and then happen unexpectedly.
  const { mutate, isPending } = useMutation({
    mutationFn: takeOver,
    onError: showError,
    networkMode: 'always',
  });

  const hasOpenDecision = match.sync.status === 'conflict' || match.sync.status === 'refused';
  if (!match.canScore || match.isController || hasOpenDecision) return null;
  return (
    <Button
      label={t('takeOver')}
      icon="hand-left-outline"
      isLoading={isPending}
      onPress={() => mutate(match.id)}
      style={style}
    />
  );
}
