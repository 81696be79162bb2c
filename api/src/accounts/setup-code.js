// After the first organization, another takes the code in the set-up link. The code is a keyed hash of how many there are,
// so every process knows it, nothing stores it, and using it spends it.
import { showCode } from '#rules/accounts/codes';
import { Problem } from '#rules/problem';
import { config } from '../config.js';
import { lockUntilCommit } from '../db/query.js';
import { logError } from '../errors.js';
import { Organization } from '../models/organization.js';
import { codeFor } from './codes.js';
import { sameHash } from '../secrets.js';

const NO_CODE = "This server has an organization already. Ask your director for an invite, or the server's operator for a set-up code.";
const WRONG_CODE = "This set-up code is wrong or has been used. Ask the server's operator for the newest.";

const currentSetupCode = async () => {
  const count = config.ALLOW_NEW_ORGS ? 0 : await Organization.count();
  return count > 0 ? codeFor('set-up', String(count)) : null;
};

/** Whether an organization may be created now with this code, or with none. */
export const opensSetup = async (offered) => {
  const code = await currentSetupCode();
  return !code || sameHash(offered ?? '', code);
};

export const setupRefusal = (offered) => {
  const message = offered ? WRONG_CODE : NO_CODE;
  return new Problem('refused', message, { fields: { setupCode: message } });
};

/** Makes new organizations take turns until the transaction ends, so that two cannot both be the first or share a code. */
export const lockSetup = () => lockUntilCommit('new organization');

/** Shows the operator the set-up link, if the next organization takes one. It never fails. */
export const printSetupLink = async (origin) => {
  const code = await currentSetupCode().catch((error) => logError('set-up link', error));
  if (code) console.log(`This set-up link adds one more organization: ${origin}/app/new-organization?setupCode=${showCode(code)}`);
};
