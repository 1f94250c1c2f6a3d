async function downloadFile({uri, name}) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}

const createShareData = ({name, mimeType}, parts) => ({
  files: [new File(parts, name, {type: mimeType})],
});

async function shareFile(file) {
  const blob = await (await fetch(file.uri)).blob();
  try {
    await navigator.share(createShareData(file, [blob]));
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
}

export default {
  savesByDownload: true,
  // Web Share needs a recent tap, so it cannot follow an export by itself.
  send: downloadFile,
  saveFile: downloadFile,
  shareFile,
  canShare: (file) => Boolean(navigator.canShare?.(createShareData(file, []))),
};
