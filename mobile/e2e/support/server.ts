import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createTestReceipt } from '@/dev/fakeBilling';
import { getTimestampDaysAgo } from '@/dev/scenarios/sampleRecords';
import type { Session } from '@/types/api';

import { instance } from './instance';

export type AccountOptions = {
  /** Absent for a user without an account. */
  email?: string;
  isPro?: boolean;
  freeUsed?: number;
};

export function callServer(
  method: string,
  path: string,
  { token = '', body = undefined as unknown } = {},
) {
  return fetch(instance.apiUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
}

async function fetchJson(...parameters: Parameters<typeof callServer>) {
  const response = await callServer(...parameters);
  const text = await response.text();
  if (!response.ok) throw new Error(`${parameters[1]} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Returns an address that no earlier run has used, since the database is kept between runs. */
export function createEmail() {
  return `owner.${randomUUID().slice(0, 6)}@example.fi`;
}

/** Returns the latest code that the dev server's mail catcher has received for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const path = `/dev/mail?email=${encodeURIComponent(email)}`;
  await expect.poll(async () => (await callServer('GET', path)).status).toBe(200);
  return (await fetchJson('GET', path)).code;
}

async function signIn(email: string): Promise<Session> {
  await fetchJson('POST', '/auth/code', { body: { email } });
  return fetchJson('POST', '/auth/verify', { body: { email, code: await readSignInCode(email) } });
}

export async function createSession({ email, isPro, freeUsed }: AccountOptions): Promise<Session> {
  const { token } = await (email ? signIn(email) : fetchJson('POST', '/auth/device'));
  if (freeUsed) await fetchJson('PUT', '/dev/me', { token, body: { freeUsed } });
  if (isPro) {
    const receipt = createTestReceipt('pro_yearly', getTimestampDaysAgo(-365));
    await fetchJson('PUT', '/me/subscription', { token, body: { receipt } });
  }
  return { token, user: await fetchJson('GET', '/me', { token }) };
}
