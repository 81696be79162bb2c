import { z } from 'zod';
import { id, oneOf, paging, requiredText, text } from '../input.js';
import { MAX_PATH, tidyPath } from './paths.js';

export const EVENT_STATES = ['new', 'converted', 'dismissed'];

/** The parts of a mapping, each with its label. */
export const MAPPED_PARTS = { events: 'List of events', externalId: 'Id', eventType: 'Type', occurredAt: 'Time', siteName: 'Site' };

const path = (meaning) => text(MAX_PATH).transform(tidyPath).nullish().describe(meaning);

/** Where a sender's payload holds each part of an event. A part that is left out is looked for under its own name. */
export const mappingInput = z
  .strictObject(
    {
      events: path('the list, if one request carries several events'),
      externalId: path("the sender's id of the event, such as data.event_id"),
      eventType: path('what happened'),
      occurredAt: path('when it happened'),
      siteName: path('where it happened'),
    },
    'Give the mapping as a map from part to path.'
  )
  .transform((mapping) => Object.fromEntries(Object.entries(mapping).filter(([, found]) => found)));

export const sourceInput = z.object({ id: id.optional(), name: requiredText(100), mapping: mappingInput.nullish() });

export const sourceChangeInput = z.strictObject({
  name: sourceInput.shape.name.optional(),
  mapping: mappingInput.optional(),
  active: z.boolean('Give true or false.').optional(),
});

export const stepInput = z.object({ id: id.optional() });

export const convertInput = z.object({ id: id.optional().describe('the id of the new draft'), typeId: id });

export const inboxQuery = z.object({
  ...paging,
  cursor: id.optional(),
  state: oneOf(EVENT_STATES).optional(),
  payloads: oneOf(['true', 'false']).optional().describe('false leaves out each `payload`'),
});

const word = z.union([z.string(), z.number()]);

/** The event that a source with no mapping takes, for the API's documentation. `readDelivery` does the reading. */
export const plainEvent = z
  .object({ externalId: word, eventType: word.optional(), occurredAt: word.optional(), siteName: word.optional(), payload: z.unknown().optional() })
  .describe("One event, a list of them, or any JSON that the source's mapping reads.");
