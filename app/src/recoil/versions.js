// The published versions of types and workflows, and the open cases that earlier ones still govern. `kind` is 'type' or 'workflow'.
import { newId } from '../services/device/ids';
import { fetchData, RECENT, sendSetting, SETTING, useServerData, useServerList } from './server';

export const useVersions = (kind, id) => useServerList(`/${kind}s/${id}/versions`);

export const usePublishedVersion = (kind, id, version) => useServerData(id ? `/${kind}s/${id}` : null, { params: { version } });

/** The question keys of all of a type's versions, or nothing without an id. */
export const useQuestionKeys = (typeId) => useServerData(typeId ? `/types/${typeId}/keys` : null, { keep: SETTING });

export const useRemovedQuestions = (isWanted) => useServerData(isWanted ? '/removed-questions' : null, { keep: RECENT });

export const useCasesToMove = (workflowId) => useServerData(`/workflows/${workflowId}/moves`);

export const fetchCasesToMove = (workflowId) => fetchData(`/workflows/${workflowId}/moves`);

/** Moves open cases to a workflow's version, batch after batch, telling `onProgress` how many so far. Resolves to how many in all. */
export const moveCases = async ({ id, version }, request, onProgress) => {
  for (let total = 0; ;) {
    const { moved, remaining } = await sendSetting('post', `/workflows/${id}/moves`, { id: newId(), version, ...request });
    total += moved;
    onProgress(total);
    if (remaining === 0) return total;
  }
};
