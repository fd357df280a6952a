import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { publishRecordings } from './publishRecordings';

const SAMPLE_BYTES = new Uint8Array(readFileSync('dev/sampleRecording.m4a'));

const putObject = jest.fn();
let directory;

function addFile(fileName, contents = SAMPLE_BYTES) {
  writeFileSync(path.join(directory, fileName), contents);
}

beforeEach(() => {
  putObject.mockClear();
  directory = mkdtempSync(path.join(tmpdir(), 'recordings-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

it('uploads a recording under the key that the app requests', async () => {
  addFile('work-plumb.m4a');

  await publishRecordings(directory, { putObject });

  expect(putObject).toHaveBeenCalledWith('audio/work-plumb.m4a', SAMPLE_BYTES, 'audio/mp4');
});

it('ignores hidden files', async () => {
  addFile('work-plumb.m4a');
  addFile('.DS_Store');

  expect(await publishRecordings(directory, { putObject })).toBe(1);
});

it.each([
  ['an unknown work id', 'work-unknown.m4a', SAMPLE_BYTES],
  ['another format', 'work-luceafarul.m4a', 'ID3 tagged MP3 data'],
])('uploads nothing when a file has %s', async (_description, fileName, contents) => {
  addFile('work-plumb.m4a');
  addFile(fileName, contents);

  await expect(publishRecordings(directory, { putObject })).rejects.toThrow(fileName);

  expect(putObject).not.toHaveBeenCalled();
});

it('rejects an empty directory', async () => {
  await expect(publishRecordings(directory, { putObject })).rejects.toThrow('no recordings');
});
