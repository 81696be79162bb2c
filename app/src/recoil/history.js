import { MAX_PAGE } from '#rules/input';
import { useSite, useTypeVersion } from './organization';
import { useQueued } from './outbox';
import { useServerData, useServerList, withCase } from './server';

/** A case's audit events with their words, oldest first, as a source that works offline. A report that is still queued has none. */
export const useCaseAuditEvents = (id) => {
  const unsent = useQueued({ kind: 'submit', id }).length > 0;
  return useServerList(unsent ? null : `/incidents/${id}/audit`, { params: { words: true, limit: MAX_PAGE }, keep: withCase(id), all: true });
};

/** The organization's audit events with their words, newest first. `filters` are those of `GET /audit`. */
export const useTrail = (filters) => useServerList('/audit', { params: { ...filters, words: true } });

/** A case as the audit event with some `seq` left it: `{ caseContext, error, refresh }`, where `caseContext` has the `incident`, its `type` and its `site`. */
export const usePastCase = (id, seq) => {
  const past = useServerData(`/incidents/${id}`, { params: { asOf: seq } });
  const incident = past.data;
  const type = useTypeVersion(incident?.typeId, incident?.typeVersion);
  const site = useSite(incident?.siteId);
  return {
    caseContext: incident && type.data && site && { incident, type: type.data, site },
    error: past.error ?? type.error,
    refresh: () => Promise.all([past.refresh(), type.refresh()]),
  };
};
