// A deactivated member can no longer send their work, but the words are still theirs. The server says whose they are only to
// someone who gives that member's password, so no password hash is kept on a shared phone and nobody else can open them.
import { readSetting } from '../sync/cache';
import { versionKey } from '../sync/organization';
import { outboxState } from '../sync/savedWrites';
import { storageOf } from './session';
import { sharedAtom } from '../state';
import { describeReport, describeWrite } from '../sync/wording';

/** `{ pieces, files }`: each undelivered piece of work as text, and a count of photos and videos. Null unless it is being shown. */
export const leaverState = sharedAtom({ key: 'leaver', default: null });

const describeDraft = async (storage, { content }) => {
  const type = await readSetting(storage, versionKey('/types', content.typeId, content.typeVersion));
  const site = (await readSetting(storage, '/sites'))?.find(({ id }) => id === content.siteId);
  const bare = { name: 'Incident', fields: Object.keys(content.answers ?? {}).map((key) => ({ key, label: key, kind: 'text' })) };
  return `Draft: ${describeReport(content, type ?? bare, site)}`;
};

export const showLeaversWork = async (serverUrl, memberId) => {
  const storage = storageOf(serverUrl, memberId);
  const valuesIn = async (folder) => (await storage.entries(folder)).map(([, value]) => value);
  const author = (await readSetting(storage, '/members'))?.find(({ id }) => id === memberId)?.displayName ?? 'A former member';
  const writes = await outboxState.readAll(storage);
  const drafts = (await valuesIn('draft/')).filter(({ id, content }) => content && !writes.some((write) => write.id === id));
  const pieces = [
    ...writes.map((write) => describeWrite(write, author)),
    ...(await Promise.all(drafts.map((draft) => describeDraft(storage, draft)))),
    ...(await valuesIn('unsent/')).flatMap(({ text }) => (text ? [`Unfinished note\n\n${text}`] : [])),
  ];
  const files = (await valuesIn('uploads/')).filter(({ inDraft }) => !inDraft).length;
  if (pieces.length > 0 || files > 0) leaverState.set({ pieces, files });
};
