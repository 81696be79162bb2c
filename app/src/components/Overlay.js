import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { atom, useRecoilValue, useSetRecoilState } from 'recoil';
import styled from 'styled-components/native';
import { sharedAtom } from '../services/state';
import SystemModal from './SystemModal';

const openState = sharedAtom({ key: 'open overlays', default: [] });
// React elements must not be frozen.
const raisedState = atom({ key: 'above overlays', default: null, dangerouslyAllowMutability: true });

// Clear of the title and the Close button of a viewer or a tall sheet.
const HEADER_HEIGHT = 76;

export const isOverlayOpen = () => openState.get().length > 0;

/** Its children show in the topmost Overlay, since a modal is a window of its own that covers the whole app, or else in `RaisedInScreen`. */
export const AboveOverlays = ({ children }) => {
  const setRaised = useSetRecoilState(raisedState);
  useEffect(() => {
    setRaised(children);
    return () => setRaised(null);
  }, [children, setRaised]);
  return null;
};

/** Where a screen shows the children of `AboveOverlays` while no Overlay is open. Taps go through to what is beneath. */
export const RaisedInScreen = () => {
  const raised = useRecoilValue(raisedState);
  const isCovered = useRecoilValue(openState).length > 0;
  return !isCovered && raised && <Top pointerEvents="none">{raised}</Top>;
};

const Raised = () => {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const raised = useRecoilValue(raisedState);
  const isTopmost = useRecoilValue(openState).at(-1) === id;
  useEffect(() => {
    openState.set((ids) => [...ids, id]);
    return () => openState.set((ids) => ids.filter((other) => other !== id));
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
