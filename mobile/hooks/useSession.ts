import { useStore } from 'zustand';

import type { User } from '@/types/api';

import { useAppData } from './useAppData';

export type SessionInfo = {
  /** Null until the phone has reached the server. */
  user: User | null;
  isSignedIn: boolean;
  isPro: boolean;
  /** The server refused the account's token. Sync and uploads wait for a new sign-in. */
  isSignInRequired: boolean;
  /** The account was deleted on another device. */
  isAccountDeleted: boolean;
};

export function useSession(): SessionInfo {
  const { user, tokenError } = useStore(useAppData().session.store);
  return {
    user,
    isSignedIn: Boolean(user?.email),
    isPro: user?.plan === 'pro',
    isSignInRequired: tokenError !== null,
    isAccountDeleted: tokenError === 'account_deleted',
  };
}
