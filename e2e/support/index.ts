// The `test` of every browser test. Each test has empty storage, and fails on a console error or warning, an
// uncaught error or a request to an outside host.
import { test as baseTest, expect } from '@playwright/test';
import { type AppDriver, createAppDriver } from './appDriver';

export { expect };
export * from './files';
export * from './gestures';
export * from './screens';

export const test = baseTest.extend<{ app: AppDriver; browserErrors: string[] }>({
  /** A test that expects an error asserts on this list and then empties it. */
  browserErrors: [
    async ({ context, baseURL }, runTest) => {
      const errors: string[] = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()))
          errors.push(`console.${message.type()}: ${message.text()}`);
      });
      context.on('weberror', (webError) =>
        errors.push(`Uncaught ${webError.error().stack || webError.error()}`),
      );
      context.on('request', (request) => {
        const { origin, protocol, href } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) errors.push(`Outside request: ${href}`);
      });
      await runTest(errors);
      expect(errors, 'browser errors').toEqual([]);
    },
    { auto: true },
  ],
  /** The app is open when the test starts. */
  app: async ({ page }, runTest) => {
    const app = createAppDriver(page);
    await app.openApp();
    await runTest(app);
  },
});
