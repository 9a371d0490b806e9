import { expect, test as baseTest } from "@playwright/test";

/** Fails a test on an uncaught error, or on a request for anything but the preview's own files. */
export const test = baseTest.extend({
  async page({ page, context, baseURL }, runTest) {
    const externalUrls = [];
    const pageErrors = [];
    await context.route(
      (url) => url.origin !== new URL(baseURL).origin,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );
    // No socket is connected. The dev server's hot reload socket is not counted as external.
    await context.routeWebSocket(/.*/, (socket) => {
      if (new URL(socket.url()).host !== new URL(baseURL).host) externalUrls.push(socket.url());
    });
    page.on("pageerror", (error) => pageErrors.push(error.message));

    await runTest(page);

    expect({ externalUrls, pageErrors }).toEqual({ externalUrls: [], pageErrors: [] });
  },
});

export { expect };
