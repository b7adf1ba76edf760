import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createTaskList, CRONTAB } from './tasks';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;

export interface JobRunner {
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

export function createRunnerOptions(dependencies: Dependencies, log: FastifyBaseLogger): RunnerOptions {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return {
    pgPool: dependencies.database.$client,
    taskList: createTaskList(dependencies),
    logger: new Logger(() => (level, message) => log[levels[level]](message)),
    noHandleSignals: true,
    // Without batching, a failure to record a job's outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** Runs jobs until stopped. graphile-worker exits when it cannot record a job's outcome, so it is restarted. */
export function startJobRunner(dependencies: Dependencies, log: FastifyBaseLogger): JobRunner {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  let failedPoolId: string | undefined;

  async function runUntilExit(): Promise<void> {
    if (failedPoolId) {
      // The jobs of a pool that has exited would otherwise stay locked for four hours.
      await dependencies.database.execute(sql`select graphile_worker.force_unlock_workers(array[${failedPoolId}])`);
    }
    const runner = await run({
      ...createRunnerOptions(dependencies, log),
      crontab: CRONTAB,
      concurrency: JOB_CONCURRENCY,
    });
    runner.events.on('pool:fatalError', ({ workerPool }) => (failedPoolId = workerPool.id));
    await Promise.race([runner.promise, stopRequest]);
    if (stopController.signal.aborted) await runner.stop();
  }

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      await runUntilExit().catch((error: unknown) => log.error({ err: error }, 'Job runner failed'));
      await Promise.race([delay(RESTART_DELAY_MS, undefined, { ref: false }), stopRequest]);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
