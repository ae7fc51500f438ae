import * as z from 'zod';

export const LAUNCHER_CATEGORIES = ['stocks', 'crypto'] as const;

export const launcherSchema = z.object({
  name: z.string(),
  category: z.enum(LAUNCHER_CATEGORIES),
  url: z.url({ protocol: /^https$/ }),
  android_package: z.string().nullable(),
});

export type Launcher = z.infer<typeof launcherSchema>;
