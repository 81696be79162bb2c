import { randomBytes } from 'node:crypto';
import { readDelivery } from '#rules/inbox/delivery';
import { SECRET_BYTES, SECRET_PREFIX } from '#rules/inbox/payload';
import { isSame } from '#rules/forms/values';
import { broadcast } from '../models/alert.js';
import { sitesOf } from '../models/site.js';
import { SourceLink } from '../models/source-link.js';
import { keyedHash, sameHash } from '../secrets.js';

// Bound to the source and its count of rotations, so a hash copied from another row or from an older backup opens nothing.
const hashOf = ({ orgId, id, rotations }, secret) => keyedHash('source', JSON.stringify([orgId, id, rotations, secret]));

export const newSecret = () => SECRET_PREFIX + randomBytes(SECRET_BYTES).toString('hex');

export const storeSecret = (source, secret) => SourceLink.upsert({ sourceId: source.id, orgId: source.orgId, secretHash: hashOf(source, secret) });

export const isSecretOf = (sender, secret) => sameHash(hashOf(sender, secret), sender.secretHash);

/** Whether a director's `change` does away with the cause of a source's last refusal. */
export const mendsRefusal = async ({ orgId, lastRefusal, sample, mapping }, change, now) => {
  if (lastRefusal?.status === 403) return change.active === true;
  if (lastRefusal?.status !== 422 || !change.mapping || isSame(change.mapping, mapping)) return false;
  return !readDelivery(sample, { mapping: change.mapping, sites: await sitesOf(orgId), now }).problem;
};

const lastNoted = new Map();

/** Keeps how a delivery fared, for the director. A run of deliveries that fare alike is written once a second. */
export const noteDelivery = async ({ id: sourceId, orgId, isRefusalKept }, { at, problem, sample }) => {
  const outcome = `${at.slice(0, 19)} ${problem?.message}`;
  if (lastNoted.get(sourceId) === outcome && (!problem || isRefusalKept)) return;
  lastNoted.set(sourceId, outcome);
  const result = problem ? { lastRefusal: { at, status: problem.status, message: problem.message } } : { lastAcceptedAt: at };
  await SourceLink.update({ ...result, ...(sample !== undefined && { sample }) }, { where: { sourceId } });
  await broadcast({ orgId, change: { entity: 'source' } });
};
