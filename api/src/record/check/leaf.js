import { shapeFrom, writeObject } from '../canonical.js';
import { FIELDS, hashOfLeaf } from '../event.js';
import { hashOfEvent } from '../log.js';

const EVENT = shapeFrom(FIELDS);

/** The same as `hashOfEvent`, in a third of the time. */
export const quickHashOfEvent = (event) => {
  try {
    return hashOfLeaf(writeObject(event, EVENT));
  } catch {
    return hashOfEvent(event);
  }
};
