import { availableParallelism } from 'node:os';

// Each worker has its own connection pools, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 6;

export const TEST_WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);
