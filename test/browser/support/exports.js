// On the Export screen, chooses `format` and types `fields` by their labels.
export async function setExportOptions(app, format, fields = {}) {
  await app.press(format, 'radio');
  for (const [label, text] of Object.entries(fields))
    await app.type(label, text);
}

// Presses the button that starts an export, and resolves Playwright's Download.
export async function downloadExport(page, app, buttonName = 'Start export') {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: 0}),
    app.press(buttonName),
  ]);
  return download;
}
