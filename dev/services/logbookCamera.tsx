import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { ViewfinderProps } from '../../app/services/logbook/photoCamera';
import { SAMPLE_PHOTO_URIS } from './logbookMedia';

const [SAMPLE_URI = ''] = SAMPLE_PHOTO_URIS;

/** Shows a drawn sample photo, and returns it as the picture taken. */
export function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_URI }));
  useEffect(onReady, [onReady]);
  return <Image source={{ uri: SAMPLE_URI }} resizeMode="cover" style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
