import { randomInt } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Role, User } from '@/shared/redux/sessionSlice';

import { ApiCallError, ApiClient } from './ApiClient';
import type { TestServer } from './TestServer';

/** The accounts of server/dev/seed/accounts.py. */
export const SEED_PHONES = {
  customer: '+260971000001',
  shopper: '+260961000002',
  vendor: '+260971000003',
  promoter: '+260961000004',
  courier: '+260971000005',
  lowBalance: '+260961000006',
  secondCustomer: '+260971000007',
  secondShopper: '+260961000008',
};

export interface Account {
  token: string;
  user: User;
  /** Calls the API as this user. */
  api: ApiClient;
}

export function generatePhone(): string {
  return `+26097${randomInt(5_000_000, 10_000_000)}`;
}

/** Runs `requestCode` and resolves to the sign-in code that it causes to be sent to `phone`. */
export async function receiveSignInCode(
  server: TestServer,
  phone: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const listCodes = async (): Promise<string[]> =>
    (await server.listSmsTexts(phone)).flatMap(text => /\b\d{6}\b/.exec(text)?.[0] ?? []);

  const previousCodes = await listCodes();
  await requestCode();
  await expect.poll(listCodes).not.toEqual(previousCodes);
  return String((await listCodes())[0]);
}

/** Starts a session for `phone` through the API. */
export async function signIn(server: TestServer, phone: string): Promise<Account> {
  const requestCode = (): Promise<unknown> => server.api.call('requestCode', { body: { phone } });
  const code = await receiveSignInCode(server, phone, () =>
    requestCode().catch(async (error: unknown) => {
      if (!(error instanceof ApiCallError && error.status === 429)) {
        throw error;
      }
      // An earlier test used this number. Advancing the clock resets the rate limits.
      await server.advanceClock(0);
      return requestCode();
    }),
  );
  const { token, user } = await server.api.call('verifyCode', { body: { phone, code } });
  return { token, user, api: new ApiClient(server.url, token) };
}

export async function createAccount(
  server: TestServer,
  { role = 'customer', name = 'Mwila Sakala' }: { role?: Role; name?: string } = {},
): Promise<Account> {
  const account = await signIn(server, generatePhone());
  const user = await account.api.call('updateMe', { body: { name, lastRole: role } });
  return { ...account, user };
}
