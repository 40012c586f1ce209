import '../../dev/emulatorEnvironment';
import { randomBytes } from 'node:crypto';
import type { Backend } from '../../app/api/backend';
import { signInAsUser } from '../../dev/emulatorBackend';
import { writeAccount } from '../../dev/seed/account';
import { createTestBackend } from './backend';

interface TestAccountOptions {
  hasPass?: boolean;
  displayName?: string;
  matchesStarted?: number;
}

export interface TestAccount {
  userId: string;
  username: string;
  displayName: string;
  email: string;
}

export interface TestUser extends TestAccount {
  /** A client that is signed in as this user. */
  backend: Backend;
}

export function createUniqueName(): string {
  return `t${randomBytes(6).toString('hex')}`;
}

export function createUniqueEmail(): string {
  return `${createUniqueName()}@example.com`;
}

/** Creates a complete account on the emulators, without a client. */
export async function createTestAccount({
  hasPass = false,
  displayName,
  matchesStarted,
}: TestAccountOptions = {}): Promise<TestAccount> {
  const username = createUniqueName();
  const account = {
    userId: `user-${createUniqueName()}`,
    username,
    displayName: displayName ?? `Team ${username}`,
  };
  await writeAccount({ ...account, hasPass, matchesStarted });
  return { ...account, email: `${username}@example.com` };
}

export async function createTestUser(options: TestAccountOptions = {}): Promise<TestUser> {
  const account = await createTestAccount(options);
  const backend = createTestBackend();
  await signInAsUser(backend, account.userId);
  return { ...account, backend };
}
