import createZip from '../../lib/platform/browser/zip';

test('an archive with more entries than a zip can list is refused', async () => {
  const discardingFiles = {stream: (path, fill) => fill(async () => {})};
  const entries = Array.from({length: 2 ** 16}, (_, index) => ({
    name: `${index}.png`,
    bytes: new Uint8Array(1),
  }));
  await expect(
    createZip(discardingFiles).writeArchive(entries, {outputPath: 'a.zip'}),
  ).rejects.toThrow('Export fewer frames at a time.');
});
