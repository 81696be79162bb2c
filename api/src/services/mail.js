import nodemailer from 'nodemailer';
import { config } from '../config.js';
import { isLoopback } from '../utils/loopback.js';

const PATIENCE_MS = 15_000;

/** Whether the operator has named a mail server. */
export const canMail = Boolean(config.SMTP_URL);

// Mail carries reset codes, and whoever sits between two machines can strip the offer of STARTTLS.
const createTransport = (url) =>
  nodemailer.createTransport({
    url,
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });

const transport = canMail && createTransport(config.SMTP_URL);

/** Sends plain text to one address, and rejects if the mail server does not take it. Never call it inside a transaction. */
export const sendMail = ({ to, subject, text }) => transport.sendMail({ from: config.MAIL_FROM, to: { name: '', address: to }, subject, text });
