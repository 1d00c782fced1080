const { createServer } = require('node:http');
const sirv = require('sirv');

// A browser keeps one notebook per address, so a busy port is an error and never a quiet move.
const port = Number(process.env.PORT ?? 8173);

// `dev` looks files up on each request, so a rebuild needs no restart.
createServer(sirv('dist', { single: true, dev: true, etag: true }))
  .on('error', (error) => {
    console.error(`Could not serve on port ${port}: ${error.message}. Set PORT to choose another.`);
    process.exitCode = 1;
  })
  .listen(port, '127.0.0.1', () => console.log(`Flush Planner is at http://127.0.0.1:${port}`));
