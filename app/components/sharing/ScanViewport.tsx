import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, useColors } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { usePermissionStatus } from '../../hooks/common/usePermissionStatus';
import { Banner, PermissionBanner, Text } from '../common';

const FRAME_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78';

interface ScanViewportProps {
  /** True after a code that is not an invite. */
  isCodeForeign: boolean;
  onScan(text: string): void;
}

/** The camera with its aiming frame, or the reason why the camera is hidden. */
export function ScanViewport({ isCodeForeign, onScan }: ScanViewportProps) {
  const { t } = useTranslation('sharing');
  const { qrScanner } = useServices();
  const colors = useColors();
  const isFocused = useIsFocused();
  const permissionStatus = usePermissionStatus(qrScanner);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (permissionStatus === 'denied') {
    return (
      <PermissionBanner
        icon="camera-outline"
        title={t('scan.denied')}
        message={t('scan.pasteInstead')}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <Banner
        icon="camera-outline"
        title={t('scan.cameraFailed')}
        message={t('scan.pasteInstead')}
        action={{ label: t('retry', { ns: 'common' }), onPress: () => setHasCameraFailed(false) }}
      />
    );
  }

  return (
    <View style={[styles.viewport, { backgroundColor: colors.hero }]}>
      {permissionStatus === 'granted' && isFocused && (
        <qrScanner.ScannerView onScan={onScan} onError={() => setHasCameraFailed(true)} />
      )}
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View
        aria-live="polite"
        style={[styles.hint, { backgroundColor: isCodeForeign ? colors.accent : colors.scrim }]}
      >
        <Text variant="secondaryStrong" color={isCodeForeign ? 'onAccent' : 'white'} align="center">
          {t(isCodeForeign ? 'scan.foreignCode' : 'scan.hint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
    borderRadius: radius.large,
    overflow: 'hidden',
  },
  frame: { width: '62%', maxWidth: 260, aspectRatio: 1 },
  hint: { paddingHorizontal: 16, paddingVertical: 8, borderRadius: radius.large },
});
