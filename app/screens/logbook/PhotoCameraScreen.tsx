import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorBanner,
  IconButton,
  Screen,
  Touchable,
} from '../../components/common';
import { DarkSurface } from '../../components/logbook/DarkSurface';
import { darkColors, radius, sizes } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useAddPhotos } from '../../hooks/logbook/useAddPhotos';
import type { ScreenProps } from '../../navigation/params';
import type { ViewfinderHandle } from '../../services/logbook/photoCamera';

export function PhotoCameraScreen({ navigation, route }: ScreenProps<'PhotoCamera'>) {
  const { t } = useTranslation(['logbook', 'common']);
  const { Viewfinder } = useServices().photoCamera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const markReady = useCallback(() => setCameraStatus('ready'), []);
  const capture = useMutation({
    mutationFn: async () => (await viewfinderRef.current?.takePhoto()) ?? null,
  });
  const addition = useAddPhotos(route.params.matchId);
  const photoUri = capture.data;

  function discardPhoto() {
    capture.reset();
    addition.reset();
  }

  const controls = photoUri ? (
    <View style={styles.controls}>
      <Button
        label={t('camera.retake')}
        variant="secondary"
        disabled={addition.isPending}
        onPress={discardPhoto}
        style={styles.fill}
      />
      <Button
        label={t('camera.use')}
        isLoading={addition.isPending}
        onPress={() => addition.mutate([photoUri], { onSuccess: () => navigation.goBack() })}
        style={styles.fill}
      />
    </View>
  ) : (
    <View style={styles.controls}>
      <View style={styles.spacer} />
      <Touchable
        aria-label={t('camera.shutter')}
        disabled={cameraStatus !== 'ready' || capture.isPending}
        onPress={() => capture.mutate()}
        style={styles.shutter}
      >
        <View style={styles.shutterCore} />
      </Touchable>
      <IconButton
        icon="camera-reverse-outline"
        label={t('camera.flip')}
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </View>
  );

  if (cameraStatus === 'failed') {
    return (
      <Screen title={t('camera.title')}>
        <EmptyState
          icon="camera"
          title={t('camera.unavailable')}
          action={{
            label: t('common:retry'),
            icon: 'refresh',
            onPress: () => setCameraStatus('starting'),
          }}
        />
      </Screen>
    );
  }

  return (
    <DarkSurface>
      <Screen
        title={t('camera.title')}
        isScrollable={false}
        footer={
          <>
            <ErrorBanner error={capture.error ?? addition.error} />
            {controls}
          </>
        }
      >
        <Viewfinder
          ref={viewfinderRef}
          facing={facing}
          onReady={markReady}
          onError={() => setCameraStatus('failed')}
        />
        {photoUri && (
          <Image
            source={{ uri: photoUri }}
            accessibilityLabel={t('share.preview')}
            contentFit="contain"
            cachePolicy="none"
            style={styles.preview}
          />
        )}
      </Screen>
    </DarkSurface>
  );
}

const SHUTTER_SIZE = 72;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { ...StyleSheet.absoluteFill, backgroundColor: darkColors.background },
  controls: {
    minHeight: SHUTTER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  spacer: { width: sizes.touchTarget },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 3,
    borderColor: darkColors.white,
    borderRadius: radius.pill,
  },
  shutterCore: { flex: 1, backgroundColor: darkColors.white, borderRadius: radius.pill },
});
