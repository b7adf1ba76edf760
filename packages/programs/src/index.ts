export * from './adherence';
export * from './calendar';
export * from './model';
export * from './plan';
export * from './reminders/planReminders';
export * from './session';
export * from './shifts';
export * from './texts';
