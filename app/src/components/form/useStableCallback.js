import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that stays the same from one redraw to the next and calls the latest `handler`, so that memoized fields are left alone. */
const useStableCallback = (handler) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...values) => latest.current(...values), []);
};

export default useStableCallback;
