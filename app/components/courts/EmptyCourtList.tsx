import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner, EmptyState, type IconName } from '../common';

const MIN_WINDOW_HEIGHT_FOR_DRAWING = 780;

type EmptyCourtListProps = ComponentProps<typeof EmptyState> & { icon: IconName };

/** An empty state that fits below the map, which leaves no room for a drawing on a short screen. */
export function EmptyCourtList(props: EmptyCourtListProps) {
  const { height } = useWindowDimensions();
  return height < MIN_WINDOW_HEIGHT_FOR_DRAWING ? <Banner {...props} /> : <EmptyState {...props} />;
}
