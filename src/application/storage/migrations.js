import { createMigrate } from 'redux-persist';

export const STORAGE_VERSION = 1;

/** By version, the function that upgrades state from the version before it. */
const MIGRATIONS = {};

const runMigrations = createMigrate(MIGRATIONS);

/** Rejects for state from a newer release, which this one could damage. */
export async function migrateState(state) {
  const { version } = state._persist;
  if (!Number.isInteger(version) || version > STORAGE_VERSION) {
    throw new Error(
      `stored version is ${version}, expected at most ${STORAGE_VERSION}`,
    );
  }
  return runMigrations(state, STORAGE_VERSION);
}
