export const notificationKeys = {
  list: ['notifications'],
  permission: ['pushPermission'],
} as const;
