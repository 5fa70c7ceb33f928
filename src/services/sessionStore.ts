import type { Services } from './types';

export interface Session {
  token: string;
  memberId: string;
}

type SessionServices = Pick<Services, 'storage' | 'tokenStore'>;

const memberIdKey = 'session:memberId';

export async function loadSession({
  storage,
  tokenStore,
}: SessionServices): Promise<Session | null> {
  const [token, memberId] = await Promise.all([
    tokenStore.getToken(),
    storage.getItem(memberIdKey),
  ]);
  if (token && memberId) return { token, memberId };
  // iOS keeps the secure store across a reinstall, but not the member id.
  if (token) await tokenStore.removeToken();
  return null;
}

export async function saveSession(
  { storage, tokenStore }: SessionServices,
  session: Session,
): Promise<void> {
  // The member id goes last, so an interrupted save never pairs one member's id with another's token.
  await storage.removeItem(memberIdKey);
  await tokenStore.setToken(session.token);
  await storage.setItem(memberIdKey, session.memberId);
}

export async function removeSession({
  storage,
  tokenStore,
}: SessionServices): Promise<void> {
  await Promise.all([
    tokenStore.removeToken(),
    storage.removeItem(memberIdKey),
  ]);
}
