import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FeatureList } from '../../components/account/FeatureList';
import { SignInButtons } from '../../components/account/SignInButtons';
import { CourtDrawing, Screen } from '../../components/common';

/** Of the window's height, so that the drawing shrinks on a short phone. */
const DRAWING_WIDTH_RATIO = 0.33;

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { height } = useWindowDimensions();
  return (
    <Screen title={t('signIn.action')} footer={<SignInButtons />}>
      <View style={styles.drawing}>
        <CourtDrawing width={height * DRAWING_WIDTH_RATIO} />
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

const styles = StyleSheet.create({
  drawing: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
