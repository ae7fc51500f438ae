export { planCard } from './card';
export { createPlanReminders } from './engine/planReminders';
export { usePlanRow } from './hooks/usePlanRow';
