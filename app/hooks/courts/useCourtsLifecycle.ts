import { useSavedCourtsSync } from './useSavedCourtsSync';

/** Keeps the saved courts on the phone, so that New match has them offline. */
export function useCourtsLifecycle(): void {
  useSavedCourtsSync();
}
