import path from 'node:path';

// They sit beside the code's folder: `src` in a checkout, and `bin` in a build.
export const MIGRATIONS_FOLDER = path.join(__dirname, '../drizzle');
export const MINI_APPS_FOLDER = path.join(__dirname, '../mini-apps');
export const PUBLIC_FOLDER = path.join(__dirname, '../public');
