import { useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { ViewfinderProps } from '../../app/services/logbook/photoCamera';
import { buildJpegDataUri } from '../../models/logbook/photos';
import SAMPLE_JPEGS from './logbookSamplePhotos.json';

const [SAMPLE_URI = ''] = SAMPLE_JPEGS.map(buildJpegDataUri);

/** Shows a drawn sample photo, and returns it as the picture taken. */
export function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_URI }));
  useEffect(onReady, [onReady]);
  return <Image source={{ uri: SAMPLE_URI }} resizeMode="cover" style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
