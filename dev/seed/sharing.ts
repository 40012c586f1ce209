export async function seedSharing(): Promise<void> {}
