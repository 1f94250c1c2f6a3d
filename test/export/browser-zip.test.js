import createZip from '../../lib/platform/browser/zip';
import openZip from '../../lib/storage/scene-file/zip';
import createMemoryFiles from '../stand-ins/memory-files';

test('an archive lists more entries than a 16-bit count holds', async () => {
  const files = createMemoryFiles();
  const entries = Array.from({length: 2 ** 16 + 1}, (_, index) => ({
    name: `${index}.png`,
    bytes: new Uint8Array(1),
  }));
  await createZip(files).writeArchive(entries, {outputPath: 'a.zip'});

  const bytes = files.contents.get('a.zip');
  const zip = await openZip({
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  });
  expect(zip.entries).toHaveLength(entries.length);
});
