import { z } from 'zod';
import { id, requiredText } from '../input.js';

export const MAX_NOTE = 50_000;

/** A note. One that amends another names it in `amendsId`; neither is ever changed. */
export const noteInput = z.object({ id: id.optional(), text: requiredText(MAX_NOTE), amendsId: id.nullish() });
