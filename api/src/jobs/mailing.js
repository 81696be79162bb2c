import { alertMail } from '../alerts/mail.js';
import { startMailQueue } from '../mail/queue.js';
import { canMail } from '../mail/send.js';
import { resetMail } from '../accounts/resets.js';

// Anyone can ask for a reset, so those have a queue of their own and never keep an alert waiting.
export const start = () => {
  const stoppers = canMail ? [alertMail, resetMail].map(startMailQueue) : [];
  return () => Promise.all(stoppers.map((stop) => stop()));
};
