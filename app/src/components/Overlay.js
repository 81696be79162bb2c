import { useEffect, useId, useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { createStore } from '../services/store';
import SystemModal from './SystemModal';

const openStore = createStore([]);
const raisedStore = createStore(null);

// Clear of the title and the Close button of a viewer or a tall sheet.
const HEADER_HEIGHT = 76;

export const isOverlayOpen = () => openStore.get().length > 0;

/** Its children show in the topmost Overlay, since a modal is a window of its own that covers the whole app, or else in `RaisedInScreen`. */
export const AboveOverlays = ({ children }) => {
  useEffect(() => {
    raisedStore.set(children);
    return () => raisedStore.set(null);
  }, [children]);
  return null;
};

/** Where a screen shows the children of `AboveOverlays` while no Overlay is open. Taps go through to what is beneath. */
export const RaisedInScreen = () => {
  const raised = useSyncExternalStore(raisedStore.subscribe, raisedStore.get);
  const isCovered = useSyncExternalStore(openStore.subscribe, isOverlayOpen);
  return !isCovered && raised && <Top pointerEvents="none">{raised}</Top>;
};

const Raised = () => {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const raised = useSyncExternalStore(raisedStore.subscribe, raisedStore.get);
  const isTopmost = useSyncExternalStore(openStore.subscribe, () => openStore.get().at(-1) === id);
  useEffect(() => {
    openStore.set((ids) => [...ids, id]);
    return () => openStore.set((ids) => ids.filter((other) => other !== id));
  }, [id]);
  return (
    isTopmost &&
    raised && (
      <Top pointerEvents="none" style={{ top: top + HEADER_HEIGHT }}>
        {raised}
      </Top>
    )
  );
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
`;

export default Overlay;
