import { directs } from '#rules/accounts/members';
import { Problem } from '#rules/problem';
import { deviceOf } from '../middleware/device.js';
import { Member, readMember } from '../models/member.js';
import { Organization } from '../models/organization.js';
import { created } from '../record/changes.js';
import { record } from '../record/write.js';
import { inCallersTurn, tryPassword } from './limits.js';
import { createCredentials, hashPassword, isSealed } from './credentials.js';
import { startSession } from './sessions.js';

/** For a `locked` write: the actor was a director when the request arrived, but another director may have got in first. */
export const assertStillDirects = async (actor) => {
  if (!directs(await readMember(actor, actor.id))) throw new Problem('refused', 'You are no longer a director.');
};

/** A reply with its member's `organization` added. */
export const withOrganization = async (reply) => ({ ...reply, organization: await Organization.findByPk(reply.member.orgId) });

/** The reply to every way of signing in. */
export const signIn = async (member, passwordHash) => {
  if (!(await isSealed(member))) throw new Problem('signed_out', 'This account was altered outside SIMS. Ask the operator to run "sims verify".');
  return withOrganization(await startSession(member, passwordHash));
};

/**
 * Creates an account and signs it in. The member takes the write's id, so a caller whose reply was lost can send the same again.
 * `decide(joining)` returns the write's changes, that one among them. `takenField` is where to say that the address has an account.
 */
export const enrol = async ({ req, body: { password, ...content }, now, writeId }, { orgId, email, role, takenField, decide }) => {
  const member = { id: writeId, orgId, authUid: writeId, email, displayName: content.displayName, role, active: true, createdAt: now };
  const passwordHash = await inCallersTurn(req, () => hashPassword(member, password));
  const message = `${email} already has an account on this server. Sign in with it, or use another address.`;
  const taken = new Problem('conflict', message, { fields: { [takenField]: message } });
  const actor = { ...member, device: deviceOf(req) };
  const decideJoining = async () => ({ changes: await decide(created('member', member)), alongside: () => createCredentials(member, passwordHash) });
  const { resent } = await record(actor, decideJoining, { id: writeId, content, locked: true, conflicts: { members_email_key: taken } });
  if (!resent) return signIn(member, passwordHash);

  const earlier = await Member.findByPk(writeId);
  const matched = await tryPassword(req, { email, member: earlier, password });
  if (!matched) throw taken;
  return signIn(earlier, matched);
};
