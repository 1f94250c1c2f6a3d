import sharing from './sharing';

// A page is never told when a download has taken its bytes.
const DOWNLOAD_LIFE_MS = 5 * 60 * 1000;

// Any type is offered: Safari on an iPad greys out extensions that it does not know.
function pickFile() {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

export default {
  async open(take) {
    const file = await pickFile();
    if (!file) return;
    await take({
      size: file.size,
      read: async (position, length) =>
        new Uint8Array(
          await file.slice(position, position + length).arrayBuffer(),
        ),
    });
  },

  // Blobs lie outside both the page's memory and the site's quota, so work can
  // be rescued when the site's storage is full.
  async save(name, fill) {
    const parts = [];
    await fill(async (bytes) => parts.push(await new Response(bytes).blob()));
    const uri = URL.createObjectURL(
      new Blob(parts, {type: 'application/octet-stream'}),
    );
    setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_LIFE_MS);
    await sharing.send({uri, name});
  },
};
