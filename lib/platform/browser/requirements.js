// `label` is shown to the user. `getApi` throws or returns undefined if unsupported.
const REQUIRED_FEATURES = [
  {label: 'WebAssembly', getApi: () => window.WebAssembly},
  // Called, because some private windows expose the function but reject it.
  {label: 'storage for files', getApi: () => navigator.storage.getDirectory()},
  {
    label: 'a way to write files',
    getApi: () => FileSystemFileHandle.prototype.createWritable,
  },
  {label: 'a way to keep tabs apart', getApi: () => navigator.locks},
  {
    label: 'full pen input',
    getApi: () => PointerEvent.prototype.getCoalescedEvents,
  },
];

async function isSupported({getApi}) {
  try {
    return Boolean(await getApi());
  } catch {
    return false;
  }
}

// Rejects with a user-facing message if the browser lacks a required API.
export default async function checkRequirements() {
  if (!window.isSecureContext) {
    throw new Error(
      'A browser lets it save your work only at an address that starts with https://.',
    );
  }
  for (const feature of REQUIRED_FEATURES) {
    if (!(await isSupported(feature))) {
      throw new Error(
        `This browser lacks ${feature.label}. Use an up-to-date browser, in a window that is not private.`,
      );
    }
  }
}
