const CATALOGUE = {
  offline: [0, 'The server cannot be reached. Check your connection and try again.'],
  unreadable: [400, 'The request could not be read.'],
  signed_out: [401, 'Sign in to continue.'],
  refused: [403, 'You are not allowed to do this.'],
  not_found: [404, 'This does not exist, or you may not see it.'],
  conflict: [409, 'Someone else changed this first.'],
  too_large: [413, 'This is too large.'],
  invalid: [422, 'Some entries need your attention.'],
  too_fast: [429, 'Too many attempts. Wait a little and try again.'],
  failed: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The server is not ready. Try again shortly.'],
};

/** A refusal in words a person can act on. Rules throw it, the server sends it, and the app receives it again. */
export class Problem extends Error {
  constructor(code, message, { fields, current } = {}) {
    const [status, usualMessage] = CATALOGUE[code];
    super(message ?? usualMessage);
    Object.assign(this, { name: 'Problem', code, status, fields, current });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields, current: this.current };
  }
}

/** The problem that an HTTP status stands for. */
export const problemForStatus = (status, message, details) => {
  const code = Object.keys(CATALOGUE).find((candidate) => CATALOGUE[candidate][0] === status);
  return new Problem(code ?? (status < 500 ? 'unreadable' : 'failed'), message, details);
};

/** A 422 with a message for each path in `fields`. */
export const invalid = (fields) => {
  const messages = Object.values(fields);
  return new Problem('invalid', messages.length === 1 ? messages[0] : undefined, { fields });
};
