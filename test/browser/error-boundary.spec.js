import {expect, test} from './support';
import driveApp from './support/app';
import {drawLines, expectLines} from './support/lines';

// Without the `app` fixture, which rejects the error that React logs.
test('a crashed screen returns to the Library with the work intact', async ({
  page,
}) => {
  await page.goto('/');
  const app = await driveApp(page);
  await app.createScene();
  await drawLines(app, [0]);
  await expectLines(app, [0]);

  // A resize repaints the paper in a layout effect, so this throws inside React.
  await page.evaluate(() => {
    const {prototype} = CanvasRenderingContext2D;
    const {putImageData} = prototype;
    prototype.putImageData = () => {
      throw new Error('Injected render error.');
    };
    window.restoreRendering = () => Object.assign(prototype, {putImageData});
  });
  await page.setViewportSize({width: 1000, height: 800});
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await page.evaluate(() => {
    window.restoreRendering();
  });
  await page.setViewportSize(test.info().project.use.viewport);

  await app.press('Back to Library');
  await app.openScene();
  await expectLines(app, [0]);
  await expect(app.control('Undo')).toBeEnabled();
});
