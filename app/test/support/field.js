// For tests of the services alone: an officer's phone, which can be restarted, and a stand-in. Time moves only when the test moves it.
import { randomUUID } from 'node:crypto';
import { kill, launch } from './launch';
import { createOrganization, PASSWORD, reportNetwork } from './network';
import { phone, resetPhone } from './phone';
import { createStandIn } from './standIn/server';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

afterEach(() => {
  kill();
  jest.clearAllTimers();
  global.mockPhone.disk.clear();
  Object.assign(global.mockPhone, { diskFull: false, connected: true });
  resetPhone();
});

/** Lets time pass, and everything happen that is due by then. */
export const pass = async (milliseconds = 0) => {
  await new Promise(setImmediate);
  await jest.advanceTimersByTimeAsync(milliseconds);
  await new Promise(setImmediate);
};

/** Waits out the few seconds for which a write may wait for its answer. */
export const answered = async (write) => (await Promise.all([write, pass(3000)]))[0];

export const startField = async (role = 'officer') => {
  const standIn = createStandIn();
  const org = await createOrganization({ url: standIn.url, handle: standIn.answer });
  phone.network = standIn.handle;
  const field = {
    ...org,
    standIn,
    member: await org.invite(role),
    app: await launch(),
    signIn: ({ email }, password = PASSWORD) => field.app.enter('/auth/sign-in', { email, password }),
    restart: async () => {
      field.app = await launch();
      await pass();
    },
    setOffline: (offline) => {
      standIn.offline = offline;
      reportNetwork(!offline);
      return pass();
    },
    /** Puts `fault(request, proceed)` between the phone and the server for requests whose address matches, or with none repairs it. */
    intercept: (pattern, fault) => {
      phone.network = (request) => (pattern?.test(request.url) ? fault(request, () => standIn.handle(request)) : standIn.handle(request));
    },
    /** Moves the phone's clock and leaves the server's. */
    moveClock: (milliseconds) => {
      jest.setSystemTime(Date.now() + milliseconds);
      standIn.skew -= milliseconds;
    },
    submit: async (content, id = randomUUID()) => {
      const occurredAt = new Date(field.app.now()).toISOString();
      return { id, ...(await answered(field.app.submitReport(id, org.report({ occurredAt, ...content }), org.type))) };
    },
    /** A case's context as the phone holds it, with its queued writes applied. */
    caseContextOf: (incident) => {
      const writes = field.queued().filter(({ subjectIds }) => subjectIds.includes(incident.id));
      const stored = { incident, type: org.type, workflow: org.workflow, riskLevel: null, isActiveMember: () => true };
      return { ...field.app.withQueued(stored, field.member, writes), base: { version: incident.version, follows: [] } };
    },
    queued: () => field.app.outboxState.get(),
    titles: () => [...standIn.incidents.values()].map(({ title }) => title),
  };
  await field.app.setServerUrl(standIn.url);
  await field.signIn(field.member);
  await pass();
  return field;
};

export const failure = (status, code) => ({
  status,
  headers: { 'sims-time': new Date().toISOString() },
  body: JSON.stringify({ ok: false, error: { code, message: `The server says ${code}.` } }),
});
