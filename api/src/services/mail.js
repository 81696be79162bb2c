import nodemailer from 'nodemailer';
import { config } from '../config.js';

const PATIENCE_MS = 15_000;

/** Whether the operator has named a mail server. */
export const canMail = Boolean(config.SMTP_URL);

const transport =
  canMail &&
  nodemailer.createTransport({ url: config.SMTP_URL, connectionTimeout: PATIENCE_MS, greetingTimeout: PATIENCE_MS, socketTimeout: PATIENCE_MS });

/** Sends plain text to one address, and rejects if the mail server does not take it. Never call it inside a transaction. */
export const sendMail = ({ to, subject, text }) => transport.sendMail({ from: config.MAIL_FROM, to: { name: '', address: to }, subject, text });
