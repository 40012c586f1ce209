import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Banner } from './Banner';
import type { IconName } from './Icon';

interface PermissionBannerProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** Explains a denied permission and links to the system's settings. */
export function PermissionBanner(props: PermissionBannerProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return <Banner {...props} action={{ label: t('openSettings'), onPress: openSystemSettings }} />;
}
