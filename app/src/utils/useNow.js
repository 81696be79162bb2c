import { useEffect, useState } from 'react';
import { MINUTE } from '#rules/time/clock';
import { now } from '../services/session/clock';

/** The time, renewed every so often, for ages and due times that stay on screen. */
const useNow = (every = MINUTE) => {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setTime(now()), every);
    return () => clearInterval(timer);
  }, [every]);
  return time;
};

export default useNow;
