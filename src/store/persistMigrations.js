// The format version of the stored state. To change the shape of a persisted slice, increase it, add a step to
// PERSIST_MIGRATIONS under the new number, and add a fixture of the new format. Never edit a step that has shipped.
export const PERSIST_VERSION = 1;

/** @type {import('redux-persist').MigrationManifest} */
export const PERSIST_MIGRATIONS = {};
