export * from './activations';
export * from './dueEntries';
export * from './nextDueDay';
export * from './painAdvice';
export * from './programDays';
export * from './programUpdates';
export * from './streak';
export * from './weeklyAdherence';
