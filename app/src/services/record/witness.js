// Keeps this member's witness on the device, and has it examine the server's record.
import { examine, NEW_WITNESS } from '#rules/proof/witness';
import { toIso } from '#rules/time/clock';
import { api } from '../session/api';
import { now } from '../session/clock';
import { newId } from '../device/ids';
import { currentAccount, requireAccount, sessionState } from '../session/session';
import { sharedAtom } from '../state';
import { exclusively } from '../device/tabs';

const KEY = 'witness';

/** `{ scope, witness }` of the member who last changed theirs. */
export const witnessState = sharedAtom({ key: 'witness', default: { scope: null, witness: null } });

// Two tabs must not each save their own idea of the last checkpoint.
const change = (account, step) =>
  exclusively(KEY, async () => {
    const show = (witness) => account === currentAccount() && witnessState.set({ scope: account.storage.scope, witness });
    const before = (await account.storage.get(KEY)) ?? NEW_WITNESS;
    show(before);
    const after = await step(before);
    show(after);
    await account.storage.set(KEY, after);
    return after;
  });

/** Checks the record now, and resolves to the witness. Rejects with a Problem if the server could not be asked. */
export const checkRecord = async () => {
  const account = requireAccount();
  const { member, organization } = sessionState.get();
  const ask = (path, params) => requireAccount(account) && api.get(path, params);
  let problem;
  const witness = await change(account, async (before) => {
    const at = toIso(now());
    try {
      return { ...(await examine(before, { ask, orgId: organization.id, memberId: member.id, now: at })), refusedSince: null };
    } catch (error) {
      problem = error;
      // A server that is reached but never gives a proof must not pass for one that is merely out of range.
      return ['offline', 'signed_out'].includes(error.code) ? before : { ...before, refusedSince: before.refusedSince ?? at };
    }
  });
  if (problem) throw problem;
  return witness;
};

/** A director's word, on the record, that the history has changed for a reason. */
export const acknowledgeChange = async ({ reason }) => {
  const id = newId();
  // Saved first, so that this device knows the acknowledgement for its own even if the reply is lost.
  const { seen } = await change(requireAccount(), (witness) => ({ ...witness, ownIds: [...witness.ownIds, id] }));
  await api.post('/record/acknowledgements', { id, reason, checkpoint: seen[0].note });
  await checkRecord().catch(() => {});
};

export const markChangesRead = () =>
  change(requireAccount(), (witness) => ({ ...witness, changes: witness.changes.map((entry) => ({ ...entry, read: true })) }));
