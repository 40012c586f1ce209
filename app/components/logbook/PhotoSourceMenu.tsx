import { useTranslation } from 'react-i18next';

import type { PhotoSources } from '../../hooks/logbook/usePhotoSources';
import { ActionSheet, PermissionBanner } from '../common';

interface PhotoSourceMenuProps {
  sources: PhotoSources;
}

function getDeniedKey({ isCameraDenied, isLibraryDenied }: PhotoSources) {
  if (isCameraDenied) return isLibraryDenied ? 'photos.bothDenied' : 'photos.cameraDenied';
  return isLibraryDenied ? 'photos.libraryDenied' : null;
}

/** The choice between camera and library. A denied source gives way to a link to the settings. */
export function PhotoSourceMenu({ sources }: PhotoSourceMenuProps) {
  const { t } = useTranslation('logbook');
  const deniedKey = getDeniedKey(sources);
  return (
    <>
      {deniedKey && <PermissionBanner icon="camera-outline" title={t(deniedKey)} />}
      <ActionSheet
        isVisible={sources.isMenuOpen}
        title={t('photos.add')}
        onClose={sources.closeMenu}
        actions={[
          !sources.isCameraDenied && {
            label: t('photos.take'),
            icon: 'camera-outline',
            onPress: sources.openCamera,
          },
          !sources.isLibraryDenied && {
            label: t('photos.choose'),
            icon: 'images-outline',
            onPress: sources.openLibrary,
          },
        ]}
      />
    </>
  );
}
