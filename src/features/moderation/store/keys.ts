export const MODERATION_KEY = ['moderation'];
export const STANDING_KEY = ['standing'];
export const BULLETINS_KEY = ['bulletins'];
