import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { sizes, typography, useColors } from '../../config/theme';

/** The logo and the three links that Mapbox's terms require on every map. */
export function MapboxAttribution() {
  const { t } = useTranslation('courts');
  const colors = useColors();
  const links = [
    { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { label: t('improveMap'), url: 'https://www.mapbox.com/map-feedback/' },
  ];
  return (
    <>
      {/* The bottom left corner holds the logo of the phone's own map SDK. */}
      <Image
        source={require('../../../assets/mapbox-logo.png')}
        accessibilityLabel="Mapbox"
        style={styles.logo}
      />
      <View style={styles.links}>
        {links.map(({ label, url }) => (
          <Pressable key={url} role="link" onPress={() => openURL(url)} style={styles.link}>
            <Text
              allowFontScaling={false}
              style={[styles.label, { color: colors.text, backgroundColor: colors.background }]}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  logo: { position: 'absolute', left: 8, bottom: 32, width: 88, height: 23 },
  links: {
    position: 'absolute',
    right: 12,
    bottom: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
  label: { ...typography.caption, fontSize: 9, paddingHorizontal: 2 },
});
