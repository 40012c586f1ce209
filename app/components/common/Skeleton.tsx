import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../config/theme';

interface SkeletonProps {
  rowCount?: number;
  /** Draws cards of this height instead of list rows. */
  cardHeight?: number;
}

export function Skeleton({ rowCount = 5, cardHeight }: SkeletonProps) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().surface };
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) =>
        cardHeight ? (
          <View key={index} style={[styles.card, fill, { height: cardHeight }]} />
        ) : (
          <View key={index} style={styles.row}>
            <View style={[styles.avatar, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width: '55%' }]} />
              <View style={[styles.line, fill, { width: '80%' }]} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 16 },
  card: { borderRadius: radius.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: { width: 44, height: 44, borderRadius: radius.pill },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: radius.pill },
});
