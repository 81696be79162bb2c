import nodemailer from 'nodemailer';
import { MINUTE } from '#rules/time/clock';
import { config } from '../config.js';
import { isLoopback } from '../utils/loopback.js';

const CONNECT_MS = 15_000;
const GREETING_MS = 2 * MINUTE;
// RFC 5321's figure. A relay may be scanning a message that it has taken already, so hanging up early delivers it twice.
const ANSWER_MS = 10 * MINUTE;

/** Whether the operator has named a mail server. */
export const canMail = Boolean(config.SMTP_URL);

// Mail carries reset codes, and whoever sits between two machines can strip the offer of STARTTLS.
const createTransport = (url) =>
  nodemailer.createTransport({
    url,
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: CONNECT_MS,
    greetingTimeout: GREETING_MS,
    socketTimeout: ANSWER_MS,
  });

const transport = canMail && createTransport(config.SMTP_URL);

const domain = config.MAIL_FROM.match(/@([\w.-]+)/)?.[1] ?? 'localhost';

/** Sends plain text to one address, and rejects if the mail server does not take it. With the same `id`, a mailbox knows a second copy. */
export const sendMail = ({ id, to, subject, text }) =>
  transport.sendMail({ messageId: `<${id}@${domain}>`, from: config.MAIL_FROM, to: { name: '', address: to }, subject, text });

/** Whether the mail server refused this very message for good. A wrong password or a failed handshake can be mended, so it is not that. */
export const isRefusedForGood = ({ code, responseCode }) => ['EENVELOPE', 'EMESSAGE'].includes(code) && responseCode >= 500;
