import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, useColors, type ColorName } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { background: 'surface', icon: 'textMuted', text: 'text', action: 'accentText' },
  accent: { background: 'accentSurface', icon: 'accentText', text: 'text', action: 'accentText' },
  danger: { background: 'dangerSurface', icon: 'danger', text: 'text', action: 'danger' },
  inverse: { background: 'text', icon: 'background', text: 'background', action: 'background' },
} satisfies Record<string, Record<string, ColorName>>;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

export function Banner({ icon, title, message, tone = 'neutral', action, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const toneColors = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[toneColors.background] }]}
    >
      <Icon name={icon} size={20} color={toneColors.icon} />
      <View style={styles.texts}>
        <Text variant={message ? 'bodyStrong' : 'secondaryStrong'} color={toneColors.text}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={toneColors.text}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondaryStrong" color={toneColors.action} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('dismiss')}
          color={toneColors.text}
          background={null}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: radius.medium,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    justifyContent: 'center',
  },
  dismiss: { marginHorizontal: -8 },
});
