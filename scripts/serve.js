const { serve } = require('./site');

// A browser keeps one notebook per address, so a busy port is an error and never a quiet move.
const port = Number(process.env.PORT ?? 8173);

serve(port)
  .on('listening', () => console.log(`Flush Planner is at http://127.0.0.1:${port}`))
  .on('error', (error) => {
    console.error(`Could not serve on port ${port}: ${error.message}. Set PORT to choose another.`);
    process.exitCode = 1;
  });
