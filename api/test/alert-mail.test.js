import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailbox } from './support/mailbox.js';
import { createOrganization } from './support/organization.js';
import { eventually } from './support/record.js';
import { startServer } from './support/server.js';

const mailbox = await startMailbox();
const server = await startServer({ env: { SMTP_URL: mailbox.url } });
after(() => server.remove().then(mailbox.close));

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

test("R1: a site's name stays plain text in the e-mail", async () => {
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
  mailbox.refusing = true;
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
