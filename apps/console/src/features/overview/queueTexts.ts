export const QUEUE_ORDER_TEXT = 'Pain reports first, then oldest';

export const EMPTY_QUEUE_TEXTS = {
  title: 'Nothing needs your attention',
  description: 'Pain stops, missed days, rejected reps, assessments and expiring codes appear here.',
};
