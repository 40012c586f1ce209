import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { Avatar, Button, Card, IconButton, Text } from '../common';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { userId, username, displayName } = useAccount();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={displayName} size={56} background="accent" color="onAccent" />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={1}>
            {displayName ?? t('settings.guest')}
          </Text>
          <Text variant="secondary" color="textMuted">
            {username ? `@${username}` : t('settings.guestMessage')}
          </Text>
        </View>
        {userId && (
          <IconButton
            icon="create-outline"
            label={t('displayName.title')}
            background="raised"
            onPress={() => setIsEditing(true)}
          />
        )}
      </View>
      {userId ? (
        <DisplayNameSheet
          userId={userId}
          displayName={displayName ?? ''}
          isVisible={isEditing}
          onClose={() => setIsEditing(false)}
        />
      ) : (
        <Button label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
