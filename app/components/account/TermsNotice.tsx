import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useOpenUrl } from '../../hooks/account/useOpenUrl';
import { Text, Touchable } from '../common';

/** The stores require a user to accept the terms before they can post. */
export function TermsNotice() {
  const { t } = useTranslation('account');
  const { termsUrl } = useServices().environment;
  const openUrl = useOpenUrl();
  if (!termsUrl) return null;
  return (
    <Touchable role="link" onPress={() => openUrl(termsUrl)} style={styles.link}>
      <Text variant="secondary" color="textMuted" align="center" style={styles.text}>
        {t('legal.consent')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
