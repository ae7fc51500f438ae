// Babel replaces the read with the variable's value when it builds the bundle.
declare const process: { env: { TAPRI_GOOGLE_MAPS_KEY?: string } };

/** Gradle writes the same setting into Android's manifest. */
export const HAS_GOOGLE_MAPS_KEY = Boolean(process.env.TAPRI_GOOGLE_MAPS_KEY);
