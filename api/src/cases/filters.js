import { z } from 'zod';
import { id, oneOf, text } from '#rules/input';
import { SEVERITIES } from '#rules/vocabulary';

/** The filters that the list and its export share. */
export const filterInput = z.object({
  status: text(100).optional(),
  typeId: id.optional(),
  siteId: id.optional(),
  severity: oneOf(SEVERITIES).optional(),
  assignee: oneOf(['me']).optional(),
  overdue: oneOf(['true', 'false']).optional(),
  q: text(200).optional(),
});
