const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const path = require('node:path');

const serveFiles = require('serve-handler');

const TIME_ZONE = 'America/New_York';
const PREVIEW_DIRECTORY = path.join(__dirname, '../dev/dist');

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

const CHROMIUM_LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };

/** Serves the static export of the dev entry on a free loopback port. Resolves with { url, close }. */
async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error('dev/dist does not exist. Run "npm run build:preview" first.');
  }
  const server = createServer((request, response) => serveFiles(request, response, { public: PREVIEW_DIRECTORY }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

module.exports = { CHROMIUM_LAUNCH_OPTIONS, startPreviewServer, TIME_ZONE };
