// Who gets what from an example. `officer` made what it names, `stranger` is another officer, `formerAssignee` once had the case,
// and `outsider` directs another organization. Unless a route is public, whoever is signed out and a leaver get 401.
const statuses = (director, investigator, officer, stranger, outsider) => ({
  signedOut: 401,
  leaver: 401,
  director,
  investigator,
  officer,
  stranger,
  formerAssignee: stranger,
  outsider,
});

export const ANYONE = { signedOut: 200, leaver: 200, outsider: 200 };
export const EVERY_MEMBER = statuses(200, 200, 200, 200, 200);
export const EVERY_CASE_WORKER = statuses(200, 200, 403, 403, 200);
export const EVERY_DIRECTOR = statuses(200, 403, 403, 403, 200);
export const ITS_MEMBERS = statuses(200, 200, 200, 200, 404);
export const ITS_CASE_WORKERS = statuses(200, 200, 403, 403, 404);
export const ITS_DIRECTORS = statuses(200, 403, 403, 403, 404);
export const ITS_READERS = statuses(200, 200, 200, 404, 404);
export const ITS_CONTRIBUTORS = { ...ITS_READERS, formerAssignee: 403 };
export const ITS_AUTHOR = statuses(404, 404, 200, 404, 404);
