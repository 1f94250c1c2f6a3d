// `file` is a path, or {name, mimeType, buffer}.
export async function chooseSceneFile(page, app, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press('Open Scene File'),
  ]);
  await chooser.setFiles(file);
}

export async function downloadSceneFile(page, app, name) {
  await app.press(`More for ${name}`);
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 0}),
    app.press('Save Scene File', 'menuitem'),
  ]);
  return download;
}
