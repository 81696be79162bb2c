import { createContext, useContext, useEffect, useId, useState, useSyncExternalStore } from 'react';
import { Modal } from 'react-native';
import { createStore } from '../services/store';

// A modal that is no longer rendered sends no event once it has gone.
const DISMISSAL_MS = 100;

const Queue = createContext(createStore([]));

/**
 * UIKit presents one modal at a time from each screen or modal, and drops one that is asked for while another is there or still
 * leaving. So those of one level take turns, and each leaves without an animation.
 */
const SystemModal = ({ animationType, children, ...props }) => {
  const id = useId();
  const queue = useContext(Queue);
  const [inner] = useState(() => createStore([]));
  const [shown, setShown] = useState(false);
  const hasTurn = useSyncExternalStore(queue.subscribe, () => (queue.get()[0] ?? id) === id);

  useEffect(() => {
    queue.set((ids) => (ids.includes(id) ? ids : [...ids, id]));
    return () => void setTimeout(() => queue.set((ids) => ids.filter((other) => other !== id)), DISMISSAL_MS);
  }, [queue, id]);

  if (!hasTurn) return null;
  return (
    <Modal {...props} animationType={shown ? 'none' : animationType} onShow={() => setShown(true)}>
      <Queue value={inner}>{children}</Queue>
    </Modal>
  );
};

export default SystemModal;
