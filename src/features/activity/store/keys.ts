export const ACTIVITY_KEY = ['activity'];
export const LIST_KEY = [...ACTIVITY_KEY, 'list'];
export const UNSEEN_KEY = [...ACTIVITY_KEY, 'unseen'];
