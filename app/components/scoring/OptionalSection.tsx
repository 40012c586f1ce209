import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Icon, ListRow, type IconName } from '../common';

interface OptionalSectionProps {
  icon: IconName;
  title: string;
  summary: string;
  /** Keeps the section open, so that an error in it can be seen. */
  hasError: boolean;
  children: ReactNode;
}

/** Form fields that stay folded until they are asked for. */
export function OptionalSection({
  icon,
  title,
  summary,
  hasError,
  children,
}: OptionalSectionProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (hasError && !isOpen) setIsOpen(true);
  return (
    <View>
      <Divider />
      <ListRow
        icon={icon}
        title={title}
        subtitle={summary}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        trailing={
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        }
      />
      {isOpen && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16, paddingTop: 4, paddingBottom: 16 } });
