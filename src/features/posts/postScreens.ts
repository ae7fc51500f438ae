/** The screen that shows one post of each kind. */
export const POST_SCREENS = { clip: 'Clip', update: 'Update', moment: 'Moment' } as const;
