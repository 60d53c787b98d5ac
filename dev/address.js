const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8090);
const PREVIEW_URL = `http://${HOST}:${PORT}`;
/** The script that index.html loads. */
const BUNDLE_URL = `${PREVIEW_URL}/dev/index.bundle?platform=web`;

module.exports = { BUNDLE_URL, HOST, PORT, PREVIEW_URL };
