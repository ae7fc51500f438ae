export const SERVER_URL = String(import.meta.env.VITE_SERVER_URL);
