import { decideSubmit } from '#rules/cases/submit';
import { invalid, Problem } from '#rules/problem';
import { mediaAtSubmit, takeDraftMedia } from '../evidence/attachments.js';
import { activeMemberTest, decisionChanges } from './cases.js';
import { definitionVersion, newestVersions } from '../settings/definitions.js';
import { typeVersionOf, unknownType } from './drafts.js';
import { filed } from '../inbox/external-events.js';
import { detachDraftMedia, draftMediaOf } from '../models/draft-media.js';
import { findSubmitFacts, removeDraft } from '../models/draft.js';
import { eventOfDraft } from '../models/external-event.js';
import { unknownSite } from '../models/site.js';

/** Decides a submit: `{ caseContext, changes, alongside }`, where the incident still lacks its number. */
export const prepareSubmit = async (actor, id, content, now) => {
  const { draft, hasSite, lastPublish } = await findSubmitFacts(actor, id, content.siteId);
  const newest = content.typeId && (await newestVersions(actor.orgId, content.typeId, lastPublish));
  if (!newest) throw unknownType();
  if (draft && draft.reporterId !== actor.id) throw new Problem('not_found');
  if (content.siteId && !hasSite) throw unknownSite();
  const type = await definitionVersion('type', actor.orgId, content.typeId, typeVersionOf(content, draft, newest.typeVersion));
  if (!type) throw invalid({ typeVersion: `This type has versions 1 to ${newest.typeVersion}.` });
  const workflow = await definitionVersion('workflow', actor.orgId, newest.workflowId, newest.workflowVersion);

  const caseContext = { type, workflow, riskLevel: null, isActiveMember: await activeMemberTest(type) };
  const createdAt = draft && new Date(draft.createdAt).toISOString();
  const removed = [...(content.removedMedia ?? []), ...(draft?.content.removedMedia ?? [])];
  const isWanted = (item) => !removed.includes(item.id);
  const uploaded = draft ? (await draftMediaOf(id)).filter(isWanted) : [];
  const externalEvent = draft && (await eventOfDraft(draft));
  const decision = decideSubmit(
    caseContext,
    actor,
    { id, content, mediaCount: uploaded.length, createdAt, filedAt: actor.device?.madeAt, sourceEventId: externalEvent?.id },
    now
  );
  const media = mediaAtSubmit(actor, id, content.media.filter(isWanted), uploaded, now);
  const { changes, alongside: alert } = decisionChanges(decision, [...media, externalEvent && filed(externalEvent)]);
  const alertAndClear = async () => {
    await alert?.();
    await detachDraftMedia(id, removed);
    await takeDraftMedia(id, uploaded, await removeDraft(actor, id));
  };
  return { caseContext: { ...caseContext, incident: decision.incident }, changes, alongside: draft ? alertAndClear : alert };
};
