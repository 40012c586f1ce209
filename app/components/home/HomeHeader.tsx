import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';
import { useAccount } from '../../hooks/account/useAccount';
import { Avatar, Ball, IconButton, Text, Touchable } from '../common';
import { NotificationBell } from '../notifications/NotificationBell';

export function HomeHeader() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { userId, displayName } = useAccount();
  const openProfile = () =>
    userId ? navigation.navigate('Profile', { userId }) : navigation.navigate('Settings');

  return (
    <View style={styles.header}>
      <Ball size={32} />
      <Text
        variant="title"
        size={30}
        role="heading"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.title}
      >
        Rallyline
      </Text>
      <IconButton
        icon="scan-outline"
        label={t('scan')}
        onPress={() => navigation.navigate('Scan')}
      />
      <NotificationBell />
      <Touchable aria-label={t(userId ? 'profile' : 'settings')} onPress={openProfile}>
        <Avatar
          name={displayName}
          size={sizes.touchTarget}
          background="accentSurface"
          color="accentText"
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.pageMargin,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
