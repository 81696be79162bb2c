// What this member reported last, so that the next report starts from it.
import { memberStorage } from '../session/storage';

const KEY = 'habits';
const RECENT_TYPES = 3;

/** `{ typeIds, siteId }`: the types used last, the latest first, and the site. */
export const readHabits = async (storage = memberStorage()) => (await storage.get(KEY)) ?? { typeIds: [] };

export const noteHabits = async (storage, { typeId, siteId }) => {
  const { typeIds } = await readHabits(storage);
  await storage.set(KEY, { typeIds: [...new Set([typeId, ...typeIds])].filter(Boolean).slice(0, RECENT_TYPES), siteId });
};
