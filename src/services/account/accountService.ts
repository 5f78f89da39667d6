import type { Observable } from '../../types/observable';
import { createObservable } from '../../utils/observable';
import type { CoreServices } from '../coreServices';
import { getApiFailure, type ApiClient } from '../sync/apiClient';

export interface Account {
  userId: string;
  deviceId: string;
  signedInAt: number;
  contact: string;
  /** The account's epoch at sign-in, so that the first sync detects a later wipe. */
  signInEpoch: number;
  /** True after a 401, until the owner signs in again or signs out. */
  isSessionExpired: boolean;
}

export interface AccountService extends Observable<Account | null> {
  requestCode(contact: string): Promise<void>;
  /** Also turns sync on, unless it only renews an expired session. */
  signIn(contact: string, code: string): Promise<void>;
  /** Keeps the records, and works offline. */
  signOut(): Promise<void>;
  /** Runs `operation` with the session token. A 401 marks the session as expired. */
  runWithToken<Result>(
    operation: (token: string) => Promise<Result>
  ): Promise<Result>;
  wipeCloudCopy(): Promise<void>;
}

const STORAGE_KEY = 'account';

export async function loadAccountService(
  { device, deviceId, settings }: CoreServices,
  apiClient: ApiClient
): Promise<AccountService> {
  const { keyValueStorage, tokenStorage } = device;
  const { getState, setState, subscribe } = createObservable<Account | null>(
    JSON.parse((await keyValueStorage.getItem(STORAGE_KEY)) ?? 'null')
  );

  async function saveAccount(account: Account | null): Promise<void> {
    await (account
      ? keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(account))
      : keyValueStorage.removeItem(STORAGE_KEY));
    setState(account);
  }

  async function runWithToken<Result>(
    operation: (token: string) => Promise<Result>
  ): Promise<Result> {
    const account = getState();
    const token = await tokenStorage.readToken();
    try {
      if (token === null) {
        throw new Error('tokenStorage holds no session token');
      }
      return await operation(token);
    } catch (error) {
      if (
        account &&
        account === getState() &&
        (token === null || getApiFailure(error) === 'unauthorized')
      ) {
        await saveAccount({ ...account, isSessionExpired: true });
      }
      throw error;
    }
  }

  return {
    getState,
    subscribe,
    runWithToken,
    requestCode: apiClient.requestCode,
    async signIn(contact, code) {
      const { token, userId, epoch } = await apiClient.verifyCode(
        contact,
        code,
        deviceId
      );
      const isRenewal = getState()?.userId === userId;
      await tokenStorage.writeToken(token);
      await saveAccount({
        userId,
        deviceId,
        contact,
        signInEpoch: epoch,
        signedInAt: device.clock.getTime(),
        isSessionExpired: false,
      });
      if (!isRenewal) {
        await settings.updateSettings({ syncOn: true, lastSyncAt: null });
      }
    },
    async signOut() {
      // An undecryptable token must not block sign-out, which is what replaces it.
      const token = await tokenStorage.readToken().catch((error) => {
        device.logError('account.readToken', error);
        return null;
      });
      await saveAccount(null);
      await tokenStorage.clearToken();
      await settings.updateSettings({ syncOn: false, lastSyncAt: null });
      if (token !== null) {
        // Not awaited: when the server is unreachable, the session expires there by itself.
        apiClient
          .openSession(token)
          .endSession()
          .catch((error) => device.logError('account.endSession', error));
      }
    },
    wipeCloudCopy: () =>
      runWithToken((token) => apiClient.openSession(token).wipeCloudCopy()),
  };
}
