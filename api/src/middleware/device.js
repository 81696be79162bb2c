import { z } from 'zod';
import { assertStorable, text, time } from '#rules/input';
import { Problem } from '#rules/problem';

const detail = text(200).optional();

// `clock` is what the device's own clock read when the write was made, and `madeAt` that moment corrected to the server's time.
const deviceInput = z.object({ id: detail, model: detail, system: detail, app: detail, clock: time.optional(), madeAt: time.optional() });

/** The device's details for the audit context, from the Sims-Device header (URL-encoded JSON), or null. */
export const deviceOf = (req) => {
  const header = req.get('Sims-Device');
  if (!header) return null;
  try {
    const device = deviceInput.parse(JSON.parse(decodeURIComponent(header)));
    assertStorable(device);
    return device;
  } catch {
    throw new Problem('unreadable', 'The Sims-Device header could not be read.');
  }
};
