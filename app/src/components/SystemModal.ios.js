import { createContext, useContext, useEffect, useId, useState } from 'react';
import { Modal } from 'react-native';
import { sharedAtom, useImmediateValue } from '../services/state';

// A modal that is no longer rendered sends no event once it has gone.
const DISMISSAL_MS = 100;

// The modals that are asked for, oldest first, each with the id of the modal that it is `inside`.
const modalsState = sharedAtom({ key: 'system modals', default: [] });
const Enclosing = createContext(null);

/**
 * UIKit presents one modal at a time from each screen or modal, and drops one that is asked for while another is there or still
 * leaving. So those of one level take turns, and each leaves without an animation.
 */
const SystemModal = ({ animationType, children, ...props }) => {
  const id = useId();
  const inside = useContext(Enclosing);
  const [shown, setShown] = useState(false);
  const first = useImmediateValue(modalsState).find((modal) => modal.inside === inside);

  useEffect(() => {
    modalsState.set((modals) => [...modals, { id, inside }]);
    return () => void setTimeout(() => modalsState.set((modals) => modals.filter((modal) => modal.id !== id)), DISMISSAL_MS);
  }, [id, inside]);

  if (first && first.id !== id) return null;
  return (
    <Modal {...props} animationType={shown ? 'none' : animationType} onShow={() => setShown(true)}>
      <Enclosing value={id}>{children}</Enclosing>
    </Modal>
  );
};

export default SystemModal;
