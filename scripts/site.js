const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves the web build to this machine only. */
function serve(port) {
  // `dev` looks files up on each request, so a rebuild needs no restart.
  return createServer(sirv('dist', { single: true, dev: true, etag: true })).listen(
    port,
    '127.0.0.1',
  );
}

module.exports = { serve };
