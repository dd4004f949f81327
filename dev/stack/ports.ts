export const DEVELOPMENT_PORTS = { server: 4100, metro: 8081, preview: 8082 };

/** Fixed, so that Metro's cache stays valid between runs, and distinct, so that `npm run dev` can keep running. */
export const BROWSER_TEST_PORTS = { server: 4182, preview: 8092 };
