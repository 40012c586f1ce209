import type { Permission } from '../../app/services/core/permission';

/** Creates a permission that is granted until `setGranted(false)`. */
export function createFakePermission(): Permission & { setGranted(isGranted: boolean): void } {
  let isGranted = true;
  return {
    requestPermission: async () => isGranted,
    hasPermission: async () => isGranted,
    setGranted(value) {
      isGranted = value;
    },
  };
}
