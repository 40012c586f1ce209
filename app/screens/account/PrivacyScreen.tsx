import { useTranslation } from 'react-i18next';
import { FeatureList } from '../../components/account/FeatureList';
import { LinkRow } from '../../components/account/LinkRow';
import { Banner, ListGroup, Screen, type IconName } from '../../components/common';
import { useServices } from '../../context/ServicesContext';

const TOPICS = [
  ['guest', 'phone-portrait-outline'],
  ['account', 'cloud-outline'],
  ['others', 'eye-outline'],
  ['location', 'location-outline'],
  ['health', 'heart-outline'],
  ['purchases', 'card-outline'],
  ['control', 'key-outline'],
] as const satisfies [string, IconName][];

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  const { privacyPolicyUrl } = useServices().environment;
  return (
    <Screen title={t('privacy.title')}>
      <Banner
        tone="accent"
        icon="shield-checkmark-outline"
        title={t('privacy.promiseTitle')}
        message={t('privacy.promiseText')}
      />
      <FeatureList
        features={TOPICS.map(([topic, icon]) => ({
          icon,
          title: t(`privacy.${topic}Title`),
          text: t(`privacy.${topic}Text`),
        }))}
      />
      {privacyPolicyUrl && (
        <ListGroup>
          <LinkRow
            icon="document-text-outline"
            title={t('legal.privacyPolicy')}
            url={privacyPolicyUrl}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
