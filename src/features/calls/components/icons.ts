export const MEDIA_ICONS = { audio: 'call', video: 'videocam' } as const;
