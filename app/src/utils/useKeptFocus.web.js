import { useEffect, useRef } from 'react';

/**
 * Props for a screen's frame. A browser drops the focus when its screen is covered, so this puts it on the title of a new screen,
 * and on coming back, on the control that led away.
 */
const useKeptFocus = (isInView) => {
  const ref = useRef(null);
  const last = useRef(null);

  useEffect(() => {
    if (!isInView) return undefined;
    const frame = requestAnimationFrame(() => {
      const { activeElement, body } = document;
      if (activeElement !== body && !activeElement.closest('[inert]')) return;
      const title = ref.current.querySelector('h1');
      Object.assign(title, { tabIndex: -1 }).style.outline = 'none';
      // A text box would bring up a phone's keyboard.
      const returns = last.current?.isConnected && !last.current.matches('input, textarea');
      (returns ? last.current : title).focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(frame);
  }, [isInView]);

  return { ref, onFocus: ({ target }) => (last.current = target) };
};

export default useKeptFocus;
