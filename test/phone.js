import { recordsWritten } from '../src/application/recordsReducer';
import { refreshSchedule } from '../src/application/refreshSchedule';
import { saveReminder } from '../src/application/reminderThunks';
import { selectRecords } from '../src/application/selectors';
import { startApplication } from '../src/application/startApplication';
import { formatInstant, listLiveRecords } from '../src/domain/records/records';
import { buildDraft } from './builders';
import { createFakeServices } from './createFakeServices';

/** Resolves once all work that waits for no timer has finished. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/**
 * A phone with the app installed and not running. Its storage and notifications
 * outlive the app's process. `options` are those of `createFakeServices`.
 */
export function createPhone(options) {
  const services = createFakeServices(options);
  const { clock, device, notifier } = services;

  const phone = {
    services,
    store: null,
    dispatch: action => phone.store.dispatch(action),
    select: (selector, ...args) => selector(phone.store.getState(), ...args),

    terminate() {
      Object.values(services).forEach(service => service?.removeHandlers?.());
    },

    /** Starts a new process without waiting for it to load. */
    startProcess() {
      phone.terminate();
      phone.store = startApplication(services);
    },

    async launch() {
      phone.startProcess();
      await flushPromises();
    },

    async writeRecords(changes) {
      phone.dispatch(recordsWritten(changes));
      await phone.dispatch(refreshSchedule());
    },

    async advanceTo(isoTime) {
      clock.setNowMs(Date.parse(isoTime));
      notifier.deliverDue();
      await clock.emitMinuteChange();
    },

    /** Changes the zone while the app is in the background, then returns to it. */
    async travelTo(zone) {
      await device.setForeground(false);
      device.state.zone = zone;
      await device.setForeground(true);
    },

    /** The fire times of scheduled notifications, as '2027-03-10T07:00Z'. */
    listAlertTimes: () =>
      notifier
        .getScheduled()
        .map(({ fireAtMs }) => `${formatInstant(fireAtMs).slice(0, 16)}Z`),

    /** The live occurrence records, oldest first. */
    listOccurrences: () =>
      listLiveRecords(phone.select(selectRecords).occurrences).sort(
        (record, other) => record.dueUtc.localeCompare(other.dueUtc),
      ),

    /** The live occurrence records as '2027-03-10 pending', oldest first. */
    listHistory: () =>
      phone
        .listOccurrences()
        .map(record => `${record.wallDate} ${record.status}`),
  };
  return phone;
}

/** A phone on which the app is running, with the changes in `records` stored. */
export async function launchPhone({ records, ...options } = {}) {
  const phone = createPhone(options);
  await phone.launch();
  if (records) {
    await phone.writeRecords(records);
  }
  return phone;
}

/** A running phone on which the user has saved `buildDraft(draftFields)`. */
export async function launchPhoneWithReminder(draftFields, options) {
  const phone = await launchPhone(options);
  await phone.dispatch(saveReminder(buildDraft(draftFields)));
  return phone;
}
