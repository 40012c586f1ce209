import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { buildLink, type AppLink } from '../../../models/sharing/links';
import { radius, useColors } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/common/useToast';
import { Button, Card, Text } from '../common';

const QR_CODE_SIZE = 184;

interface LinkShareProps {
  link: AppLink;
  /** Shown under the QR code. */
  caption: string;
  /** Sent before the URL. */
  message: string;
}

/** A link as a QR code, with a button that hands it to the share sheet. */
export function LinkShare({ link, caption, message }: LinkShareProps) {
  const { t } = useTranslation('sharing');
  const { environment, shareSheet } = useServices();
  const { showError } = useToast();
  const colors = useColors();
  const url = buildLink(environment.linkOrigin, link);

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        {/* Dark on white in both themes, since many scanners cannot read an inverted code. */}
        <View
          accessible
          role="img"
          aria-label={t('qrCode')}
          style={[styles.code, { backgroundColor: colors.white }]}
        >
          <QRCode
            value={url}
            size={QR_CODE_SIZE}
            color={colors.ink}
            backgroundColor={colors.white}
          />
        </View>
        <Text variant="secondary" color="textMuted" align="center">
          {caption}
        </Text>
      </Card>
      <Button
        label={t('sendLink')}
        icon="share-outline"
        onPress={() => shareSheet.shareText(`${message}\n${url}`).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 16 },
  card: { alignItems: 'center', gap: 16, paddingVertical: 24 },
  code: { padding: 20, borderRadius: radius.medium },
});
