import { randomUUID } from 'node:crypto';
import { addendumInput, decideAddendum, inNotes } from '#rules/cases/addendum';
import { ROLES } from '#rules/vocabulary';
import { createRouter } from '../middleware/router.js';
import { announceMissing } from '../evidence/attachments.js';
import { caseContextOf, decisionChanges, viewNow } from '../cases/cases.js';
import { incidentToAddTo } from '../cases/late-work.js';
import { noteChange } from '../cases/notes.js';

const router = createRouter();

router.post(
  '/incidents/:id/addenda',
  { summary: 'Add a version that came second to its case: its words, severity and files', roles: ROLES, body: addendumInput, records: 'note' },
  async ({ actor, params, body, now, writeId, write }) => {
    const decide = async () => {
      const caseContext = await caseContextOf(await incidentToAddTo(actor, params.id));
      const notes = inNotes(body.text).map((text) => noteChange(actor, params.id, { id: randomUUID(), text }, now));
      const media = await announceMissing(actor, params.id, body.media, now);
      return decisionChanges(decideAddendum(caseContext, actor, { ...body, id: writeId }), [...notes, ...media]);
    };
    await write(decide, { locked: true });
    return viewNow(actor, params.id, now);
  }
);

export default router;
