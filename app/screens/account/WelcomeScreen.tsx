import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LANGUAGE_NAMES } from '../../../models/language';
import { LanguageSheet } from '../../components/account/LanguageSheet';
import { SignInButtons } from '../../components/account/SignInButtons';
import { Button, Chip, CourtDrawing, Screen, Text } from '../../components/common';
import { sizes } from '../../config/theme';
import { useContinueAsGuest } from '../../hooks/account/useSignIn';
import { useLanguage } from '../../hooks/common/useLanguage';

/** The height of everything but the drawing, which takes what is left. */
const CONTROLS_HEIGHT = 470;
const DRAWING_ASPECT_RATIO = 1.5;
const MIN_DRAWING_WIDTH = 140;

export function WelcomeScreen() {
  const { t } = useTranslation('account');
  const { language } = useLanguage();
  const continueAsGuest = useContinueAsGuest();
  const [isLanguageSheetVisible, setIsLanguageSheetVisible] = useState(false);
  const { width, height } = useWindowDimensions();
  const drawingWidth = Math.min(
    width - 2 * sizes.pageMargin,
    (height - CONTROLS_HEIGHT) * DRAWING_ASPECT_RATIO,
  );

  return (
    <Screen header={null} contentStyle={styles.content}>
      <Chip
        icon="language"
        label={LANGUAGE_NAMES[language]}
        aria-label={`${t('language')}, ${LANGUAGE_NAMES[language]}`}
        onPress={() => setIsLanguageSheetVisible(true)}
        style={styles.language}
      />
      <View style={styles.hero}>
        <CourtDrawing width={Math.max(MIN_DRAWING_WIDTH, drawingWidth)} />
        <Text variant="title" size={56} role="heading" maxFontSizeMultiplier={1}>
          Rallyline
        </Text>
        <Text size={18} color="textMuted" align="center" style={styles.tagline}>
          {t('welcome.tagline')}
        </Text>
      </View>
      <SignInButtons />
      <Button variant="text" label={t('welcome.guest')} onPress={continueAsGuest} />
      <Text variant="caption" color="textMuted" align="center">
        {t('welcome.privacy')}
      </Text>
      <LanguageSheet
        isVisible={isLanguageSheetVisible}
        onClose={() => setIsLanguageSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingTop: 8, paddingBottom: 16 },
  language: { alignSelf: 'flex-end' },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, paddingBottom: 8 },
  tagline: { maxWidth: 270, lineHeight: 24 },
});
