import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FeatureList } from '../../components/account/FeatureList';
import { SignInButtons } from '../../components/account/SignInButtons';
import { CourtDrawing, Screen } from '../../components/common';

export function SignInScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('signIn.action')} footer={<SignInButtons />}>
      <View style={styles.drawing}>
        <CourtDrawing width={240} />
      </View>
      <FeatureList
        features={[
          { icon: 'cloud-done-outline', title: t('signIn.keepTitle'), text: t('signIn.keepText') },
          { icon: 'qr-code-outline', title: t('signIn.shareTitle'), text: t('signIn.shareText') },
          {
            icon: 'trophy-outline',
            title: t('signIn.leaguesTitle'),
            text: t('signIn.leaguesText'),
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ drawing: { alignItems: 'center', paddingVertical: 8 } });
