import { alertMail } from '../services/alerts/mail.js';
import { startMailQueue } from '../services/mail-queue.js';
import { canMail } from '../services/mail.js';
import { resetMail } from '../services/resets.js';

// Anyone can ask for a reset, so those have a queue of their own and never keep an alert waiting.
export const start = () => {
  const stoppers = canMail ? [alertMail, resetMail].map(startMailQueue) : [];
  return () => Promise.all(stoppers.map((stop) => stop()));
};
