import { LINK_SEGMENTS } from '../../../models/sharing/links';
import type { AppIdentity } from './appIdentity';

/** The body of /.well-known/apple-app-site-association. */
export function buildAppleAssociation({ appleTeamId, iosBundleId }: AppIdentity) {
  const components = Object.values(LINK_SEGMENTS).map((segment) => ({ '/': `/${segment}/*` }));
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${iosBundleId}`], components }] } };
}

/** The body of /.well-known/assetlinks.json. */
export function buildAndroidAssetLinks({
  androidPackage,
  androidCertificateFingerprints,
}: AppIdentity) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}
