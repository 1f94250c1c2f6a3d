// Evenly spaced points from one to another; every field, such as `force`, runs with them.
export const between = (from, to, count = 20) =>
  Array.from({length: count}, (_, index) =>
    Object.fromEntries(
      Object.keys(from).map((key) => [
        key,
        from[key] + ((to[key] - from[key]) * index) / (count - 1),
      ]),
    ),
  );

// A pen and fingers, through the browser's real input pipeline. Points are {x, y} in the window.
export async function handsOn(page) {
  const session = await page.context().newCDPSession(page);

  const penEvent = (type, buttons) => (point) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      buttons,
      pointerType: 'pen',
      button: 'left',
      clickCount: type === 'mouseMoved' ? 0 : 1,
      force: 1,
      ...point,
    });

  const pen = {
    down: penEvent('mousePressed', 1),
    up: penEvent('mouseReleased', 0),
    // In a burst, as a real pen sends them: the browser coalesces these.
    move: (points) => Promise.all(points.map(penEvent('mouseMoved', 1))),
    async draw(points) {
      await pen.down(points[0]);
      await pen.move(points.slice(1));
      await pen.up(points.at(-1));
    },
  };

  const touchEvent =
    (type) =>
    (points = []) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map(({x, y}, id) => ({x, y, id})),
      });

  const fingers = {
    down: touchEvent('touchStart'),
    move: touchEvent('touchMove'),
    up: touchEvent('touchEnd'),
    cancel: touchEvent('touchCancel'),
    // The page's clock is frozen meanwhile, so a slow machine cannot turn a tap into a hold.
    async tap(points) {
      await page.evaluate(() => {
        const frozenTime = performance.now();
        performance.now = () => frozenTime;
      });
      await Promise.all([fingers.down(points), fingers.up()]);
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        delete performance.now;
      });
    },
    // One path for each finger.
    async drag(...paths) {
      const at = (index) => paths.map((path) => path[index]);
      await fingers.down(at(0));
      for (let index = 1; index < paths[0].length; index++)
        await fingers.move(at(index));
      await fingers.up();
    },
  };

  return {pen, fingers};
}
