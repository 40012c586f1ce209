import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';
import { PresentationContext } from '../../context/PresentationContext';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presentation = useContext(PresentationContext);
  const isLarge = presentation === 'tab' || presentation === 'sheet';
  const align = isLarge ? 'left' : 'center';
  const closeScreen = () => navigation.goBack();

  return (
    <View style={styles.header}>
      {!isLarge && (
        <View style={styles.side}>
          {navigation.canGoBack() && (
            <IconButton
              icon={presentation === 'page' ? 'chevron-back' : 'chevron-down'}
              label={t(presentation === 'page' ? 'back' : 'close')}
              onPress={closeScreen}
            />
          )}
        </View>
      )}
      <View style={styles.titles}>
        {title ? (
          <Text
            variant={isLarge ? 'title' : 'section'}
            role="heading"
            align={align}
            numberOfLines={isLarge ? 2 : 1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" color="textMuted" align={align} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.side}>
        {actions}
        {presentation === 'sheet' && (
          <IconButton icon="close" label={t('close')} onPress={closeScreen} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.pageMargin,
    paddingVertical: 8,
  },
  titles: { flex: 1 },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
