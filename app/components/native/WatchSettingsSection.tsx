import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWatchSettings } from '../../hooks/native/useWatchSettings';
import { Banner, Icon, ListGroup, ListRow, PermissionBanner, SwitchRow } from '../common';

export function WatchSettingsSection() {
  const { t } = useTranslation('native');
  const {
    status,
    hasRefusedReport,
    hasStorageFailure,
    isHealthEnabled,
    isHealthDenied,
    isLockScreenRefused,
    setHealthEnabled,
  } = useWatchSettings();
  if (status === null) return null;
  const isSupported = status !== 'unsupported';

  return (
    <View style={styles.section}>
      <ListGroup
        title={t('settings.title')}
        footnote={isSupported ? t('settings.healthFootnote') : undefined}
      >
        <ListRow
          icon="watch-outline"
          title={t(`settings.status.${status}.title`)}
          subtitle={t(`settings.status.${status}.hint`)}
          trailing={
            status === 'connected' ? <Icon name="checkmark-circle" color="success" /> : null
          }
        />
        {isSupported ? (
          <SwitchRow
            icon="heart-outline"
            title={t('settings.health')}
            value={isHealthEnabled}
            onChange={setHealthEnabled}
          />
        ) : null}
      </ListGroup>
      {isHealthEnabled && isHealthDenied ? (
        <Banner
          icon="heart-dislike-outline"
          title={t('settings.healthDenied.title')}
          message={t('settings.healthDenied.message')}
        />
      ) : null}
      {hasRefusedReport ? (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t('settings.problem.incompatible.title')}
          message={t('settings.problem.incompatible.message')}
        />
      ) : null}
      {hasStorageFailure ? (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t('settings.problem.storage.title')}
          message={t('settings.problem.storage.message')}
        />
      ) : null}
      {isLockScreenRefused ? (
        <PermissionBanner icon="lock-closed-outline" title={t('settings.lockScreenRefused')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 12 } });
