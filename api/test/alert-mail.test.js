import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { CODE, doorOf } from './support/accounts.js';
import { connectDevice } from './support/feed.js';
import { startMailbox } from './support/mailbox.js';
import { createOrganization } from './support/organization.js';
import { eventually } from './support/record.js';
import { onPostgres, startServer } from './support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ env: { SMTP_URL: mailbox.url } });
after(() => server.remove().then(mailbox.close));

const hasOutcome = (member, outcome) => eventually(async () => (await member.get('/alerts/mail'))?.outcome === outcome);
const triesFor = ({ email }) => mailbox.asked.filter((address) => address === email).length;

test('each director is e-mailed the number, severity and site, and nothing of the report', async () => {
  const org = await createOrganization(server);
  const second = await org.invite('director');
  const content = {
    title: 'Stabbing',
    location: 'Canteen',
    answers: { details: 'Kitchen knife' },
    persons: [{ name: 'Vera Victim', role: 'victim' }],
  };
  await org.file(org.director, { ...content, severity: 'critical' });
  for (const { email } of [org.director, second]) {
    const { to, raw } = await mailbox.next(email);
    assert.deepEqual(to, [email]);
    assert.ok(raw.includes(`Subject: Critical incident #1: ${org.site.name}`), raw);
    assert.doesNotMatch(raw, /Stabbing|Canteen|knife|Vera/);
  }
});

test("a site's name stays plain text in the e-mail", async () => {
  const org = await createOrganization(server);
  const site = await org.director.post('/sites', { name: '=1+1 <img src=x>\r\nBcc: x@example.com', timeZone: 'Asia/Tokyo' });
  await org.file(org.director, { siteId: site.id, severity: 'critical' });
  const { to, raw } = await mailbox.next(org.director.email);
  const [headers, ...body] = raw.split('\r\n\r\n');
  assert.deepEqual(to, [org.director.email]);
  assert.match(headers, /^Content-Type: text\/plain/m);
  assert.doesNotMatch(headers, /^Bcc/m);
  assert.match(body.join(), /=1\+1 <img src=x>.*JST/s);
});

test('an e-mail that the mail server refuses is sent later, also after a restart', async () => {
  const org = await createOrganization(server);
  mailbox.refusing = 451;
  await org.file(org.director, { severity: 'critical' });
  await eventually(() => server.output.includes('alert e-mail'));
  await server.stop();
  mailbox.refusing = false;
  await server.start();
  assert.match((await mailbox.next(org.director.email)).raw, /Critical incident #1/);

  await org.director.post('/alerts/test');
  assert.match((await mailbox.next(org.director.email)).raw, /Subject: Test alert/);
  assert.deepEqual(mailbox.unread, []);
});

test('a member is told how the e-mail of a test alert fared, and not that it went when it did not', async () => {
  const { director } = await createOrganization(server);
  const device = await connectDevice(server, director);
  assert.equal(await director.get('/alerts/mail'), null);
  mailbox.refusing = 451;
  await director.post('/alerts/test');
  await hasOutcome(director, 'retrying');
  await device.until(() => device.messages.some(({ type }) => type === 'changed'));
  mailbox.refusing = false;
  await hasOutcome(director, 'sent');
  await mailbox.next(director.email);
});

test('a permanent refusal is not tried again, while a passing one is', async () => {
  const [gone, busy] = [await createOrganization(server), await createOrganization(server)];
  mailbox.refusing = 550;
  await gone.file(gone.director, { severity: 'critical' });
  await hasOutcome(gone.director, 'refused');
  mailbox.refusing = 451;
  await busy.file(busy.director, { severity: 'critical' });
  await eventually(() => triesFor(busy.director) === 2);
  mailbox.refusing = false;
  await mailbox.next(busy.director.email);
  assert.equal(triesFor(gone.director), 1);
  assert.match(server.output, /alert e-mail, answered 550/);
});

test('a relay that takes 17 seconds to answer gets an alert once, and holds up no other', async () => {
  const [slow, other] = [await createOrganization(server), await createOrganization(server)];
  const released = new AbortController();
  mailbox.scan = () => Promise.all([sleep(17_000), once(released.signal, 'abort')]);
  await slow.file(slow.director, { severity: 'critical' });
  const { raw } = await mailbox.next(slow.director.email);
  mailbox.scan = null;
  await other.file(other.director, { severity: 'critical' });
  await mailbox.next(other.director.email);
  released.abort();

  await hasOutcome(slow.director, 'sent');
  assert.equal(triesFor(slow.director), 1);
  const [{ id }] = await slow.director.get('/alerts');
  assert.match(raw, new RegExp(`^Message-ID:\\s+<${id}@localhost>`, 'm'));
});

test('a reset code that the mail server refuses is sent later and once, also after a restart, unless it was withdrawn', async () => {
  const org = await createOrganization(server);
  const [officer, helped] = [await org.invite('officer'), await org.invite('officer')];
  mailbox.refusing = 451;
  for (const member of [helped, officer, officer]) {
    const tries = triesFor(member);
    await doorOf(server).askReset(member.email);
    await eventually(() => triesFor(member) > tries);
  }
  await org.director.post(`/members/${helped.id}/reset`);
  await server.stop();
  mailbox.refusing = false;
  await server.start();

  const [code] = (await mailbox.next(officer.email)).raw.match(/Your code is .*/)[0].match(CODE);
  const waiting = () => server.asSuperuser((query) => query('SELECT FROM reset_mails WHERE "mailAt" IS NOT NULL'));
  if (onPostgres) await eventually(async () => (await waiting()).length === 0);
  assert.deepEqual(mailbox.unread, []);
  assert.equal((await doorOf(server).reset(code)).status, 200);
});
