import { expect, test as base } from '@playwright/test';

export { expect };

/** Chromium logs these for a request that fails, which the offline tests cause on purpose. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

/** Fails any test during which the page throws, or logs a warning or an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(String(error)));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !FAILED_REQUEST_MESSAGE.test(message.text())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});
