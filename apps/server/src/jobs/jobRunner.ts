import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createTaskList, CRONTAB } from './tasks';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 5000;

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
  };
}

/** Runs jobs until stopped. graphile-worker exits when it cannot record a job's outcome, so it is restarted. */
export function startJobRunner(dependencies: Dependencies, log: FastifyBaseLogger): JobRunner {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function runUntilExit(): Promise<void> {
    const runner = await run({
      ...createRunnerOptions(dependencies, log),
      crontab: CRONTAB,
      concurrency: JOB_CONCURRENCY,
    });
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
