import { Problem, problemForStatus } from '#rules/problem';

/** Something the operator can put right. The command prints its message as one line. */
export class OperatorError extends Error {}

/** The SQLSTATE or system code of an error, whether or not Sequelize wrapped it. */
export const codeOf = (error) => error.parent?.code ?? error.code;

// A database error's message may quote a report, so the log gets only its kind and where it arose.
export const logError = (where, error) => {
  const frames = String(error.stack).match(/^ {4}at .*$/gm) ?? [];
  console.error([`${new Date().toISOString()} ${where}: ${error.name} ${codeOf(error) ?? ''}`, ...frames].join('\n'));
};

const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// 25006 comes from a standby, during a failover.
const DATABASE_AWAY = /^(ECONNRESET|ECONNREFUSED|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300|25006)$/;

const toProblem = (error) => {
  if (error instanceof Problem) return error;
  if (error.status >= 400 && error.status < 500) return problemForStatus(error.status);
  if (DISK_FULL.test(codeOf(error))) return new Problem('unavailable', "The server's disk is full. Tell its operator, and try again later.");
  const away =
    DATABASE_AWAY.test(codeOf(error)) || /^SequelizeConnection/.test(error.name) || /^Connection terminated|not queryable/.test(error.message);
  return new Problem(away ? 'unavailable' : 'failed');
};

/** The last middleware: every failure leaves in the one shape. */
export const sendError = (error, req, res, _next) => {
  const problem = toProblem(error);
  if (problem.status >= 500) logError(`${req.method} ${req.route?.path ?? ''}`, error);
  // Part of a stream is out already. Cutting the connection stops the caller from taking it for the whole.
  if (res.headersSent) return res.destroy();
  res.removeHeader('Content-Disposition');
  res.status(problem.status).type('json').json({ ok: false, error: problem });
};
