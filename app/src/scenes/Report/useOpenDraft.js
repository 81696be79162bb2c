import { useEffect, useState } from 'react';
import { sitesInUse } from '#rules/accounts/sites';
import { suggestTitle } from '#rules/cases/content';
import { contentOf } from '#rules/drafts';
import { toIso } from '#rules/time/clock';
import { fromServer, syncDrafts, useDraft, useHabits } from '../../recoil/drafts';
import { useServerReport } from '../../recoil/incidents';
import { useSites, useTypes } from '../../recoil/organization';
import { useQueued } from '../../recoil/outbox';
import { deviceZone, now } from '../../services/session/clock';

const LOOK_EVERY = 10_000;

const likelySite = (sites, { siteId }) =>
  sites.find(({ id }) => id === siteId) ?? sites.find(({ timeZone }) => timeZone === deviceZone()) ?? sites[0];

const blankContent = (type, site) => {
  const content = { typeId: type.id, typeVersion: type.version, siteId: site?.id, severity: type.defaultSeverity, occurredAt: toIso(now()) };
  return contentOf({ ...content, title: suggestTitle(type, content) });
};

/**
 * Finds what the Report screen is to edit: a draft on this device, a refused report, a new one of `typeId`, or a draft on the server.
 * The last three are not saved until they are changed. Gives `{ draft, isKept, refused, isFiled, source }`; `source` is for LoadState.
 */
const useOpenDraft = (id, typeId) => {
  const stored = useDraft(id);
  const [queued] = useQueued({ kind: 'submit', id });
  const type = useTypes().find((candidate) => candidate.id === typeId);
  const sites = useSites();
  const habits = useHabits();
  // The form stays as it is while its own Submit or Delete ends the draft. One that another device has ended leaves no trace, and closes.
  const [last, setOpened] = useState(null);
  const [wasKept, setWasKept] = useState(false);
  const hasEnded = wasKept && stored === undefined && !queued;
  const opened = hasEnded ? null : last;
  const isRead = stored !== null && habits !== null;
  const kept = stored?.content && stored;
  const isNew = Boolean(type) && !stored && !hasEnded;
  if (kept && !wasKept) setWasKept(true);
  const source = useServerReport(isRead && !opened && !kept && !queued && !isNew ? id : null);

  useEffect(() => {
    if (!typeId) syncDrafts();
  }, [typeId]);

  // Another device may change or submit the draft while its form lies open here.
  useEffect(() => {
    const timer = wasKept && setInterval(() => syncDrafts(), LOOK_EVERY);
    return () => clearInterval(timer);
  }, [wasKept]);

  const find = () => {
    if (!isRead || (queued && !queued.problem)) return null;
    if (kept) return kept;
    if (queued) return { id, content: contentOf(queued.body) };
    if (stored) return null;
    if (isNew) return { id, content: blankContent(type, likelySite(sitesInUse(sites), habits)) };
    return source.data?.draft ? fromServer(source.data) : null;
  };
  const draft = opened ? kept || opened : find();
  if (draft && draft !== last && !hasEnded) setOpened(draft);

  return {
    draft,
    isKept: Boolean(kept),
    refused: queued?.problem && queued,
    isFiled: !draft && isRead && (Boolean(queued) || source.data?.draft === false),
    isMissing: source.error?.status === 404 || Boolean(stored?.gone && (source.data?.draft || source.error)),
    source,
  };
};

export default useOpenDraft;
