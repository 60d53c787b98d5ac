const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const { text } = require('node:stream/consumers');
const Metro = require('metro');

const { BUNDLE_URL, HOST, PORT, PREVIEW_URL } = require('./address');

const PROGRESS_INTERVAL_MS = 3000;

const createProgressReporter = () => {
  let lastReportMs = Date.now();
  return {
    update: ({ type, transformedFileCount, totalFileCount, error }) => {
      if (type === 'bundling_error') {
        console.error(error.message);
      }
      if (
        type === 'bundle_transform_progressed' &&
        Date.now() - lastReportMs >= PROGRESS_INTERVAL_MS
      ) {
        lastReportMs = Date.now();
        console.log(`  ${transformedFileCount} of ${totalFileCount} modules`);
      }
    },
  };
};

/** Uses `http` because `fetch` times out after five minutes, which a first build can exceed. */
const buildBundle = async () => {
  const [response] = await once(http.get(BUNDLE_URL, { agent: false }), 'response');
  await text(response);
  if (response.statusCode !== 200) {
    throw new Error(`Building ${BUNDLE_URL} failed with status ${response.statusCode}`);
  }
};

const servePreview = async () => {
  console.log('Building the preview. The first build takes a minute or two.');
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: PORT,
  });
  await Metro.runServer({ ...config, reporter: createProgressReporter() }, { host: HOST });
  await buildBundle();
  console.log(`\nKinday is running at ${PREVIEW_URL}`);
};

servePreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${PORT} is in use. Set PORT to a free one.` : error.message,
  );
  process.exit(1);
});
