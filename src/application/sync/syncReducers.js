import { EMPTY_RECORDS } from '../../domain/records';

// TODO: queue written records, and hold pulled records that fail the schema.
export const syncReducers = {
  outbox: (outbox = EMPTY_RECORDS) => outbox,
  quarantine: (quarantine = EMPTY_RECORDS) => quarantine,
};
