// The queued writes of the present member.
import { isSignedIn, savedAtom } from '../session/savedAtom';

// On disk a write's `subjectIds` are called `lanes`. Phones hold unsent writes with that key, so it stays.
const toDisk = ({ subjectIds, ...write }) => ({ ...write, lanes: subjectIds });
const fromDisk = ({ lanes, ...write }) => ({ ...write, subjectIds: lanes });

/** The queued writes, oldest first. */
export const outboxState = savedAtom('outbox', { sortBy: 'order', toDisk, fromDisk });

export const saveWrite = (storage, write) => outboxState.save(write.id, write, storage);

export const removeDelivered = (storage, write, data) => outboxState.remove(write.id, storage, { delivery: { write, data } });

/** Shows a write as it is on disk, where another tab may have sent it, or had it refused. */
export const showAsSaved = (storage, id, write) => isSignedIn(storage) && outboxState.show(id, write);

/** `listener(write, data)` is called just after a write has left the queue for the server. Returns the way to stop listening. */
export const onDelivered = (listener) => outboxState.onSaved(({ delivery }) => delivery && listener(delivery.write, delivery.data));
