import { noteInput } from '#rules/cases/notes';
import { invalid } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { storedEntry } from '../models/case-entries.js';
import { Note } from '../models/note.js';
import { entriesQuery, listEntries } from '../cases/entries.js';
import { incidentToAddTo } from '../cases/late-work.js';
import { noteChange } from '../cases/notes.js';

const router = createRouter();

router.get('/incidents/:id/notes', { summary: "List a case's notes, oldest first", roles: ROLES, query: entriesQuery }, listEntries(Note));

router.post(
  '/incidents/:id/notes',
  { summary: 'Add a note, or amend one with another', roles: ROLES, body: noteInput, records: 'note' },
  async ({ actor, params, body, now, writeId, write }) => {
    await write(async () => {
      await incidentToAddTo(actor, params.id);
      if (body.amendsId && !(await storedEntry(actor, Note, params.id, body.amendsId))) {
        throw invalid({ amendsId: 'This case has no such note to amend.' });
      }
      return [noteChange(actor, params.id, { ...body, id: writeId }, now)];
    });
    return storedEntry(actor, Note, params.id, writeId);
  }
);

export default router;
