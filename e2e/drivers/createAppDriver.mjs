/** Returns the operations that start the app in `page` and drive its fakes. */
export function createAppDriver(page) {
  const waitUntilReady = () => page.waitForFunction(() => window.devApp?.navigationRef.isReady());

  /** Calls `callback(services, argument)` in the page. */
  async function control(callback, argument) {
    const services = await page.evaluateHandle(() => window.devApp.services);
    return services.evaluate(callback, argument);
  }

  /** Starts the app at a deep link's `path`, and signs `rider` in if given. */
  async function open(rider, path = '/') {
    // An address that differs only in its fragment would not reload the page.
    await page.goto('about:blank');
    await page.goto(rider ? `${path}#token=${rider.token}` : path);
    await waitUntilReady();
  }

  return {
    control,
    open,
    getScreenName: () => page.evaluate(() => window.devApp.navigationRef.getCurrentRoute().name),
    navigate: (...route) =>
      page.evaluate(args => window.devApp.navigationRef.navigate(...args), route),
    setOffline: isOffline => control(({ network }, value) => network.setOffline(value), isOffline),

    /** Cold-starts the app with its storage intact. */
    async restart() {
      await page.evaluate(() => window.devApp.flushState());
      await open();
    },
  };
}
