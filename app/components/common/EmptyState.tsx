import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { CourtDrawing } from './CourtDrawing';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <CourtDrawing width={200} icon={icon} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 24,
  },
  texts: { maxWidth: 300, gap: 4 },
  action: { minWidth: 200 },
});
