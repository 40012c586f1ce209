/** Identifies the store builds that may open this backend's links. */
export interface AppIdentity {
  appleTeamId: string;
  iosBundleId: string;
  androidPackage: string;
  /** SHA-256 fingerprints of the signing certificates, as colon-separated hex. */
  androidCertificateFingerprints: string[];
  appStoreUrl: string | null;
  playStoreUrl: string | null;
}
