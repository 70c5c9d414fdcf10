/** Sends real multi-touch input through the DevTools protocol. Points are `{x, y}` in the page. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  let fingers = [];
  const sendTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  return {
    async pressFingers(...points) {
      for (const point of points) {
        fingers = [...fingers, { ...point, id: fingers.length }];
        await sendTouches('touchStart', fingers);
      }
    },
    /** Moves each pressed finger to its point in `stepCount` equal steps. */
    async moveFingers(points, stepCount = 8) {
      const origins = fingers;
      for (let step = 1; step <= stepCount; step++) {
        fingers = origins.map(({ id, x, y }) => ({
          id,
          x: x + ((points[id].x - x) * step) / stepCount,
          y: y + ((points[id].y - y) * step) / stepCount,
        }));
        await sendTouches('touchMove', fingers);
      }
    },
    async liftLastFinger() {
      await sendTouches('touchEnd', fingers.slice(-1));
      fingers = fingers.slice(0, -1);
    },
    async liftAllFingers() {
      await sendTouches('touchEnd', []);
      fingers = [];
    },
  };
}
