import { createHash } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Image, Linking } from 'react-native';
import { MAX_BYTES } from '#rules/media/media';
import { queueUploads } from '../src/recoil/uploads';
import AttachmentsField from '../src/scenes/Media/AttachmentsField';
import { chooseFromLibrary, keptFiles, phone } from './support/phone';
import { renderInApp } from './support/render';
import { signInToStandIn } from './support/standIn';

let attached;

const Form = ({ initial = [], ...props }) => {
  const [value, setValue] = useState(initial);
  attached = value;
  return <AttachmentsField value={value} onChange={setValue} {...props} />;
};

const press = async (name) => {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
};
const open = async (props) => {
  await signInToStandIn();
  renderInApp(<Form {...props} />);
};
const temporaryFiles = () => [...phone.files.keys()].filter((path) => /\/tmp\/|_temp_/.test(path));

test('the camera stays open for a series, and each photo is kept in the app’s storage under its hash', async () => {
  await open();
  await press('Take photo');
  await press('Take the photo');
  await press('Take the photo');
  await screen.findByText('2 saved on this device');
  await press('Done');

  const hashes = keptFiles().map((path) => createHash('sha256').update(phone.files.get(path)).digest('hex'));
  expect(attached).toEqual(hashes.map((sha256) => ({ id: expect.any(String), kind: 'photo', sizeBytes: 2000, sha256 })));
  expect([hashes.length, temporaryFiles(), phone.permissions.microphone]).toEqual([2, [], 'not-determined']);
  expect(screen.getByRole('button', { name: 'Photo 2' })).toBeTruthy();
});

test('a large photo is compressed step by step until it is at most 4 MB', async () => {
  await open();
  Object.assign(phone, { photoBytes: 9_000_000, bytesPerPixel: 1 });
  await press('Take photo');
  await press('Take the photo');
  await waitFor(() => expect(attached).toHaveLength(1));
  expect(attached[0].sizeBytes).toBe(1800 * 2400 * 0.75);
  expect(temporaryFiles()).toEqual([]);
});

test('a recording stops by itself at 2 minutes, and is kept', async () => {
  await open();
  await press('Record video');
  await press('Start recording');
  expect(screen.getByText('0:00 of 2:00')).toBeTruthy();
  expect(phone.recorder.settings.maxDuration).toBe(120);
  await act(async () => phone.recorder.finish('max-duration-reached'));
  expect(await screen.findByRole('button', { name: 'Video 1' })).toBeTruthy();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a recording that a lock or an app switch ends is kept, though iOS calls it an error', async () => {
  await open();
  await press('Record video');
  await press('Start recording');
  await act(async () => phone.recorder.finish(new Error('Error Domain=AVFoundationErrorDomain Code=-11818 "Recording Stopped"')));
  await waitFor(() => expect([attached, keptFiles().length]).toMatchObject([[{ kind: 'video', sizeBytes: 2000 }], 1]));
});

test('a recording that fails before its first frame is reported, and nothing is attached', async () => {
  await open();
  await press('Record video');
  await press('Start recording');
  await act(async () => phone.recorder.finish(new Error('ERROR_INSUFFICIENT_STORAGE'), Buffer.alloc(0)));
  expect(await screen.findByText(/This device is full/)).toBeTruthy();
  expect(attached).toEqual([]);
});

test('an MKV is refused as it is picked, whatever it is called, since the server would refuse it', async () => {
  await open();
  chooseFromLibrary({ kind: 'video', bytes: Buffer.from('\x1aE\xdf\xa3\xa3B\x86\x81\x01B\x82\x88matroska', 'latin1') }, { kind: 'video' });
  await press('From library');
  expect(await screen.findByText(/This file is not a photo .* or a video/)).toBeTruthy();
  expect([attached.length, keptFiles().length, temporaryFiles()]).toEqual([1, 1, []]);
});

test.each([
  ['a photo that is only in iCloud', { uri: 'file:///app-1/tmp/A.jpg', fileName: 'A.jpg', width: 0 }, /If it is stored in the cloud/],
  ['a video that is only in iCloud', { uri: 'file:///app-1/tmp/', duration: 0, width: 0 }, /If it is stored in the cloud/],
  ['a photo that there was no room to copy', { uri: 'file:///app-1/tmp/A.jpg', fileName: 'A.jpg', width: 3200 }, /This device is full/],
])('%s is refused with its own cause, and the rest are kept', async (_, asset, cause) => {
  await open();
  chooseFromLibrary({ kind: 'photo' });
  phone.library.assets.unshift(asset);
  await press('From library');
  expect(await screen.findByText(cause)).toBeTruthy();
  expect(attached).toHaveLength(1);
});

test.each([
  [4032, 3024, 'none'],
  [16_320, 12_240, 'scale'],
])('a photo of %i × %i is zoomed with every pixel, unless Android could not draw so many', async (width, height, resizeMethod) => {
  jest.spyOn(Image, 'getSize').mockImplementationOnce((_uri, onSize) => onSize(width, height));
  await open();
  chooseFromLibrary({ kind: 'photo' });
  await press('From library');
  await press('Photo 1');
  await waitFor(() => expect(screen.getAllByLabelText('Photo 1').map(({ props }) => props.resizeMethod)).toContain(resizeMethod));
});

test('closing the camera in the middle of a recording keeps it, with or without a microphone', async () => {
  await open();
  phone.answers.microphone = 'denied';
  await press('Record video');
  expect(await screen.findByText(/This video will be silent/)).toBeTruthy();
  await press('Start recording');
  await press('Close the camera');
  await waitFor(() => expect(attached).toMatchObject([{ kind: 'video' }]));
});

test('from the library, a video that is too long or too large is refused with the cause, and the rest are kept', async () => {
  const onBusy = jest.fn();
  await open({ onBusy });
  chooseFromLibrary(
    { kind: 'video', seconds: 121 },
    { kind: 'photo' },
    { kind: 'video', size: MAX_BYTES.video + 1 },
    { kind: 'video', seconds: 120.4 }
  );
  await press('From library');
  expect(await screen.findByText('2 files were not added')).toBeTruthy();
  expect(screen.getByText(/2:01 long. Trim it to 2 minutes or less.\s+This video is 200.1 MB. The limit is 200 MB/)).toBeTruthy();
  expect(attached.map(({ kind }) => kind)).toEqual(['photo', 'video']);
  expect([keptFiles().length, temporaryFiles(), onBusy.mock.calls]).toEqual([2, [], [[true], [false]]]);
});

test('the picker is asked for formats that colleagues on any device can view', async () => {
  await open();
  await press('From library');
  expect(phone.libraryOptions).toMatchObject({ mediaType: 'mixed', assetRepresentationMode: 'compatible', selectionLimit: 50 });
  expect(attached).toEqual([]);
});

test('no more than 50 are taken, even from a picker that ignores its limit', async () => {
  await open();
  chooseFromLibrary(...Array(51).fill({ kind: 'photo' }));
  await press('From library');
  expect(await screen.findByText('There is no room for more than 50.')).toBeTruthy();
  expect([attached.length, screen.queryByRole('button', { name: 'Take photo' })]).toEqual([50, null]);
});

test.each([
  ['camera', 'Take photo', 'Camera access is off'],
  ['photo', 'From library', 'Photo access is off'],
])('denied %s access is explained, with a button to the device’s settings', async (_, button, title) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  await open();
  phone.answers.camera = 'denied';
  phone.library = { errorCode: 'permission' };
  await press(button);
  expect(await screen.findByText(title)).toBeTruthy();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a device with no camera says so', async () => {
  await open();
  phone.cameras = [];
  await press('Take photo');
  expect(await screen.findByText('No camera was found')).toBeTruthy();
});

test('a full disk is reported at once, and nothing is attached', async () => {
  await open();
  phone.freeBytes = 100;
  await press('Take photo');
  await press('Take the photo');
  expect(await screen.findByText(/This device is full, so that was not saved/)).toBeTruthy();
  expect([attached, keptFiles()]).toEqual([[], []]);
});

test('a video plays in the viewer, and removing it asks first and then frees its file', async () => {
  await open();
  chooseFromLibrary({ kind: 'video' });
  await press('From library');
  await press('Video 1');
  expect((await screen.findByTestId('video')).props.source.uri).toBe(`file://${keptFiles()[0]}`);
  await press('Remove');
  expect(keptFiles()).toHaveLength(1);
  await press('Remove video');
  await waitFor(() => expect([attached, keptFiles()]).toEqual([[], []]));
});

test('a file that is not on this device cannot be queued from it', async () => {
  const elsewhere = { id: crypto.randomUUID(), kind: 'photo', sizeBytes: 2000, sha256: 'a'.repeat(64) };
  await open();
  await expect(queueUploads(crypto.randomUUID(), [elsewhere])).rejects.toMatchObject({
    fields: { media: expect.stringMatching(/not on this device/) },
  });
});
