/** A system permission. Both methods resolve to whether it is granted. */
export interface Permission {
  /** Shows the system's prompt if the system still allows one. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
}
