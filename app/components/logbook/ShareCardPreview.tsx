import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, useColors } from '../../config/theme';
import { useLayoutSize } from '../../hooks/logbook/useLayoutSize';

interface ShareCardPreviewProps {
  label: string;
  cardSize: { width: number; height: number };
  children: ReactNode;
}

/** Scales a card to the space that is left. The card keeps its layout, so a capture is unscaled. */
export function ShareCardPreview({ label, cardSize, children }: ShareCardPreviewProps) {
  const colors = useColors();
  const { width, height, onLayout } = useLayoutSize();
  const scale = Math.min(width / cardSize.width, height / cardSize.height);

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.area}>
      <View
        style={[
          styles.frame,
          {
            borderColor: colors.border,
            transform: [{ scale: scale || 1 }],
            opacity: scale > 0 ? 1 : 0,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: sizes.pageMargin,
  },
  frame: { position: 'absolute', overflow: 'hidden', borderWidth: 1, borderRadius: radius.large },
});
