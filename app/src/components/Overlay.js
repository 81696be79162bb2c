import { useEffect, useId, useSyncExternalStore } from 'react';
import styled from 'styled-components/native';
import { createStore } from '../services/store';
import SystemModal from './SystemModal';

const openStore = createStore([]);
const raisedStore = createStore(null);

/** Its children show in the topmost Overlay while there is one, since a modal is a window of its own that covers the whole app. */
export const AboveOverlays = ({ children }) => {
  const isCovered = useSyncExternalStore(openStore.subscribe, () => openStore.get().length > 0);
  useEffect(() => {
    raisedStore.set(children);
    return () => raisedStore.set(null);
  }, [children]);
  return isCovered ? null : children;
};

const Raised = () => {
  const id = useId();
  const raised = useSyncExternalStore(raisedStore.subscribe, raisedStore.get);
  const isTopmost = useSyncExternalStore(openStore.subscribe, () => openStore.get().at(-1) === id);
  useEffect(() => {
    openStore.set((ids) => [...ids, id]);
    return () => openStore.set((ids) => ids.filter((other) => other !== id));
  }, [id]);
  return isTopmost && raised && <Top>{raised}</Top>;
};

/** Covers the whole screen, under the system's bars too. Render it only while it is open. Android's Back calls `onClose`. */
const Overlay = ({ label, transparent, onClose, children }) => (
  <SystemModal
    transparent={transparent}
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={onClose}
    aria-label={label}>
    {children}
    <Raised />
  </SystemModal>
);

const Top = styled.View`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  pointer-events: none;
`;

export default Overlay;
