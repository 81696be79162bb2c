import { randomUUID } from 'node:crypto';
import { check, email } from '#rules/input';
import { OperatorError } from '../errors.js';
import { runOnInstall } from '../record/install.js';

export const task = async ({ address }, say) => {
  const { withCode } = await import('../accounts/codes.js');
  const { issueReset } = await import('../accounts/resets.js');
  const { memberByEmail } = await import('../models/member.js');
  const { Reset } = await import('../models/reset.js');
  const { record } = await import('../record/write.js');
  const member = await memberByEmail(address);
  if (!member) throw new OperatorError(`No account has the address ${address}. Check it, and that DATA_DIR is the server's.`);
  if (!member.active) throw new OperatorError(`The account ${address} is deactivated. A director must reactivate it first.`);
  const id = randomUUID();
  await record({ orgId: member.orgId }, () => issueReset(member, { id, via: 'operator' }), { locked: true });
  const { code, expiresAt } = withCode(await Reset.findByPk(id));
  say(`Reset code for ${address}: ${code}`);
  say(
    `On Sign in, choose "Forgot your password?", then "I have a code", and enter it before ${expiresAt}. The account is now signed out everywhere.`
  );
};

const resetPassword = async (typed) => {
  const { data: address } = check(email, typed);
  if (!address) throw new OperatorError(`${JSON.stringify(typed)} is not an e-mail address.`);
  await runOnInstall('reset-password', { address });
};

export const register = (program) =>
  program.command('reset-password').argument('<email>').description('print a code with which a member sets a new password').action(resetPassword);
