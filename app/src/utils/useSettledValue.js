import { useEffect, useState } from 'react';

/** A value once it has stopped changing for some milliseconds. */
const useSettledValue = (value, pause) => {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pause);
    return () => clearTimeout(timer);
  }, [value, pause]);
  return settled;
};

export default useSettledValue;
