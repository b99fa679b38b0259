import { setTimeout } from 'node:timers/promises';

const RESTART_DELAY_MS = 1000;

// A graphile-worker runner stops for good when the database fails while it stores
// a job's result or schedules a cron job. This restarts it until stopRunner is called.
export async function superviseRunner(startRunner, logger) {
  const stopController = new AbortController();
  const { signal } = stopController;
  const logError = error => logger.error({ error }, 'A job runner failed');

  async function waitForExit(runner) {
    const handleAbort = () => runner.stop().catch(logError);
    signal.addEventListener('abort', handleAbort);
    if (signal.aborted) {
      handleAbort();
    }
    await runner.promise.catch(logError);
    signal.removeEventListener('abort', handleAbort);
  }

  async function restartUntilStopped() {
    while (!signal.aborted) {
      await setTimeout(RESTART_DELAY_MS);
      await startRunner().then(waitForExit, logError);
    }
  }

  const supervision = waitForExit(await startRunner()).then(
    restartUntilStopped,
  );
  return {
    stopRunner() {
      stopController.abort();
      return supervision;
    },
  };
}
