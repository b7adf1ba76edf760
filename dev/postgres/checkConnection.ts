import { exitUnlessPostgresIsReachable } from './connectionProblem';

await exitUnlessPostgresIsReachable();
