import { parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Overline, Text } from '../common';

interface DateBlockProps {
  dueDate: string;
  /** What stands above the day of the month. */
  caption: 'weekday' | 'month';
  captionColor?: ColorName;
}

export function DateBlock({ dueDate, caption, captionColor }: DateBlockProps) {
  const { formatDate } = useFormatters();
  const date = parseISO(dueDate);
  return (
    <View style={styles.block}>
      <Overline color={captionColor} numberOfLines={1}>
        {formatDate(date.getTime(), { [caption]: 'short' }).replace('.', '')}
      </Overline>
      <Text variant="number" size={28}>
        {date.getDate()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ block: { minWidth: 36, alignItems: 'center' } });
