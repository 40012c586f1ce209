import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CourtDrawing, EmptyState, Screen, Text } from '../../components/common';
import { useColors } from '../../config/theme';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useJoinMatch } from '../../hooks/sharing/useJoinMatch';
import type { ScreenProps } from '../../navigation/params';

export function JoinMatchScreen({ navigation, route }: ScreenProps<'JoinMatch'>) {
  const { t } = useTranslation(['sharing', 'common']);
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const { joinedMatch, error, isMatchOver, canRetry, retry } = useJoinMatch(route.params.token);

  useEffect(() => {
    if (!joinedMatch) return;
    const { matchId, role } = joinedMatch;
    if (role === 'recipient') navigation.replace('MatchDetail', { matchId });
    // Reuses an open board, and replaces this screen if there is none.
    else navigation.popTo('LiveMatch', { matchId });
  }, [joinedMatch, navigation]);

  function renderContent() {
    if (!error) {
      return (
        <View accessible role="progressbar" aria-label={t('join.joining')} style={styles.progress}>
          <CourtDrawing width={200} />
          <Text variant="heading" align="center">
            {t('join.joining')}
          </Text>
          <ActivityIndicator aria-hidden color={colors.accentText} />
        </View>
      );
    }
    if (canRetry) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('join.failed')}
          message={getErrorMessage(error)}
          action={{ label: t('common:retry'), icon: 'refresh', onPress: retry }}
        />
      );
    }
    return (
      <EmptyState
        icon={isMatchOver ? 'flag-outline' : 'unlink-outline'}
        title={t(isMatchOver ? 'join.tooLate' : 'join.failed')}
        message={getErrorMessage(error)}
        action={{
          label: t('join.scanAgain'),
          icon: 'scan-outline',
          onPress: () => navigation.replace('Scan'),
        }}
      />
    );
  }

  return <Screen title={t('join.title')}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20 },
});
