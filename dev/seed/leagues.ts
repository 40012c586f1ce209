export async function seedLeagues(): Promise<void> {}
