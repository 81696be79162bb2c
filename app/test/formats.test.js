// What a released version left on a phone. Never edit or remake a file of formats/: add one for each release that changes the format.
import fs from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { draftsState, openDrafts } from '../src/services/drafts/savedDrafts';
import { startUploader } from '../src/services/media/uploader';
import { sendQueued } from '../src/services/sync/outbox';
import { phone } from './support/phone';
import { startStandIn } from './support/standIn';

test.each(fs.readdirSync(`${__dirname}/formats`))('the drafts, outbox and photo that %s holds open and sync', async (name) => {
  const org = await startStandIn();
  const officer = await org.invite('officer');
  const frozen = fs.readFileSync(`${__dirname}/formats/${name}`, 'utf8');
  const present = { org: org.type.orgId, member: officer.id, type: org.type.id, site: org.site.id };
  const { storage, files } = JSON.parse(
    Object.entries(JSON.parse(frozen).ids).reduce((text, [key, id]) => text.replaceAll(id, present[key]), frozen)
  );
  for (const [key, value] of Object.entries(storage)) global.mockPhone.disk.set(key, JSON.stringify(value));
  for (const [path, bytes] of Object.entries(files)) phone.files.set(path, Buffer.from(bytes, 'base64'));

  await org.signIn(officer);
  await openDrafts();
  const drafts = [...draftsState.get().values()].filter(({ content }) => content);
  expect(drafts).toMatchObject([{ content: { title: 'Half written', answers: { details: 'O’Brien 田中 saw' } } }]);

  await sendQueued();
  const [incident] = await officer.get('/incidents');
  expect(incident.title).toBe('Filed in the basement');
  expect(await officer.get(`/incidents/${incident.id}/notes`)).toMatchObject([{ text: 'Lock replaced' }]);
  const stop = startUploader(() => {});
  await waitFor(async () => expect(await officer.get(`/incidents/${incident.id}/media`)).toMatchObject([{ uploadState: 'uploaded' }]), {
    timeout: 10_000,
  });
  stop();
});
