import { FakeFileSystem } from '../../../../test/FakeFileSystem';
import { FaultInjector } from '../../../../test/FaultInjector';
import { detectSoundFormat } from '../soundFormats';

const ID3_TAG = `ID3\x04\0\0\0\0\x02\0${'x'.repeat(256)}`;
const MP3_FRAME = '\xff\xfb\x90\x64';

it.each([
  ['a RIFF header', 'wav', 'RIFF\0\0\0\0WAVEfmt '],
  ['an MP3 frame', 'mp3', MP3_FRAME],
  ['an ID3 tag, padding and an MP3 frame', 'mp3', `${ID3_TAG}\0\0\0${MP3_FRAME}`],
  ['a truncated ID3 tag', 'mp3', ID3_TAG.slice(0, 20)],
  ['an ID3 tag and an ADTS frame', 'aac', `${ID3_TAG}\xff\xf1\x50\x80`],
  ['an ID3 tag and a FLAC stream', 'flac', `${ID3_TAG}fLaC`],
  ['an MP4 box', 'm4a', '\0\0\0\x20ftypM4A '],
  ['Opus in an Ogg container', 'ogg', `OggS${'\0'.repeat(24)}OpusHead`],
])('detects %s as %s', async (_description, expectedFormat, content) => {
  const fileSystem = new FakeFileSystem(new FaultInjector());
  await fileSystem.writeFile('/caches/picked', Buffer.from(content, 'latin1'));

  expect(await detectSoundFormat(fileSystem, '/caches/picked', content.length)).toBe(
    expectedFormat,
  );
});
