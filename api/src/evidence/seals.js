// A seal is on a file's bytes: it covers every identical copy in the organization, in any case or draft, whenever it was added.
import { Media, sealsOn } from '../models/media.js';
import { updated } from '../record/changes.js';
import { record } from '../record/write.js';

// The director's own reason is for those who read the case in which it was given.
const COPY = 'It is the same file as one that a director sealed.';

const sealFor = (item, seals) => {
  const seal = !item.sealedAt && seals.find(({ sha256 }) => sha256 === item.sha256);
  return seal ? { sealedAt: seal.sealedAt, sealedBy: seal.sealedBy, sealReason: COPY } : {};
};

/** The items, with each copy of a sealed file sealed too. */
export const withSeals = async (orgId, items) => {
  const seals = await sealsOn(orgId, items);
  return items.map((item) => ({ ...item, ...sealFor(item, seals) }));
};

/** Records the seal on a case's copies. A bundle holds one case's events, so only this lets it prove why it leaves them out. */
export const recordSealsOfCopies = async (orgId, incidentId) => {
  const decide = async () => {
    const items = await Media.findAll({ where: { incidentId } });
    const seals = await sealsOn(orgId, items);
    return items.map((item) => updated('media', item, sealFor(item, seals), { action: 'seal', reason: COPY }));
  };
  if ((await decide()).some(Boolean)) await record({ orgId }, decide);
};
