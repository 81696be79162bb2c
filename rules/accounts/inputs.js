import { z } from 'zod';
import { email, id, oneOf, requiredText, text, timeZone } from '../input.js';
import { ROLES } from '../vocabulary.js';
import { readCode } from './codes.js';

export const MIN_PASSWORD = 8;
const MAX_PASSWORD = 256;

const name = requiredText(120);
const role = oneOf(ROLES);

// Keyboards compose the same letter in different ways, so a password is compared in one Unicode form. Its spaces are its own.
const password = z.string().min(1, 'This is required.').max(MAX_PASSWORD, `Use at most ${MAX_PASSWORD} characters.`).normalize('NFKC');
const newPassword = password.refine((typed) => [...typed.trim()].length >= MIN_PASSWORD, `Use at least ${MIN_PASSWORD} characters.`);

const code = requiredText(100).transform(readCode);

export const organizationInput = z.object({
  id: id.optional(),
  name,
  displayName: name,
  email,
  password: newPassword,
  timeZone: timeZone.nullish(),
  setupCode: text(100).transform(readCode).optional(),
});

export const organizationChangeInput = z.object({ name });

export const signInInput = z.object({ email, password });

export const refreshInput = z.object({ refreshToken: requiredText(2000) });

export const resetRequestInput = z.object({ email });

export const resetInput = z.object({ code, password: newPassword });

export const passwordChangeInput = z.object({ currentPassword: password, password: newPassword });

export const profileInput = z.object({ displayName: name });

export const inviteInput = z.object({ id: id.optional(), email, role });

export const codeInput = z.object({ code });

export const acceptInput = z.object({ id: id.optional(), code, displayName: name, password: newPassword });

export const memberChangeInput = z
  .object({ role: role.optional(), active: z.boolean('Give true or false.').optional() })
  .refine((change) => change.role !== undefined || change.active !== undefined, 'Give a role, or say whether the member is active.');

export const siteInput = z.object({ name, timeZone });

export const newSiteInput = siteInput.extend({ id: id.optional() });

/** A change to a site. What it leaves out stays as it is. */
export const siteChangeInput = siteInput.extend({ archived: z.boolean('Give true or false.') }).partial();
