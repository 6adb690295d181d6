import { createEditorDriver } from '../support/editor';
import { openReminder } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

const LONG_TITLE =
  'Quarterly planning call with the Tokyo, Sydney and São Paulo teams about the launch schedule and urgent hiring questions';

/** A new reminder after `edit(editor, page)`. */
function defineNewState(edit, conditions) {
  return {
    conditions: { sample: true, ...conditions },
    async prepare({ page, t }) {
      const editor = createEditorDriver(page, t);
      await editor.pressControl(
        conditions?.sample === false ? 'schedule.empty.create' : 'schedule.add',
      );
      await edit?.(editor, page);
    },
  };
}

/** The sample reminder with a location after `edit(editor, page)`. */
function defineSavedState(edit, conditions) {
  return {
    conditions: { sample: true, ...conditions },
    async prepare({ page, t }) {
      const editor = createEditorDriver(page, t);
      await openReminder(page, 'Design review');
      await editor.pressControl('common.edit');
      await edit(editor, page);
    },
  };
}

async function fillClientCall(editor) {
  await editor.fillField('editor.title', 'Client call');
  await editor.setDate('2027-03-16');
  await editor.setTime('16:00');
  await editor.chooseZone('Asia/Tokyo');
}

async function openPlaceMenu(editor, page) {
  await editor.pressControl('places.title');
  await page.getByRole('button', { name: 'Coworking space' }).last().click();
}

function scrollToEnd(page) {
  return page.getByRole('switch').evaluate(row => row.scrollIntoView());
}

defineScreenshots('editor', {
  new: defineNewState(),
  filled: defineNewState(async (editor, page) => {
    await fillClientCall(editor);
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(4).click();
    await editor.chooseFrequency('weekly');
    await editor.pressControl('common.done');
  }),
  'long-title-twelve-hour': defineNewState(
    async editor => {
      await editor.setDate('2028-09-27');
      await editor.chooseZone('Asia/Kathmandu');
      await editor.fillField('editor.title', LONG_TITLE);
    },
    { clock: 12 },
  ),
  'date-dialog': defineNewState(editor => editor.pressControl('editor.date')),
  'time-dialog': defineNewState(editor => editor.pressControl('editor.time')),
  errors: defineNewState(async editor => {
    await editor.chooseZone('Asia/Tokyo');
    await editor.pressControl('common.save');
  }),
  gap: defineNewState(async editor => {
    await editor.setDate('2027-03-28');
    await editor.setTime('02:30');
  }),
  'floating-overlap': defineNewState(async editor => {
    await editor.setDate('2027-10-31');
    await editor.setTime('02:30');
    await editor.pressControl('zonePicker.title');
    await editor.pressControl('common.whereverIAm', 'radio');
  }),
  'alert-limit': defineSavedState(async (editor, page) => {
    for (const index of [0, 3, 6, 8]) {
      await page.getByRole('checkbox').nth(index).click();
    }
    await scrollToEnd(page);
  }),
  'repeat-error': defineNewState(async (editor, page) => {
    await editor.fillField('editor.title', 'Client call');
    await editor.chooseFrequency('weekly');
    await page.getByRole('checkbox', { checked: true }).click();
    await editor.pressControl('common.back');
    await editor.pressControl('common.save');
  }),
  'zone-suggestion': defineNewState(editor =>
    editor.choosePlace('Tokyo Station'),
  ),
  discard: defineNewState(async editor => {
    await editor.fillField('editor.title', 'Client call');
    await editor.pressControl('common.cancel');
  }),
  delete: defineSavedState(editor =>
    editor.pressControl('editor.delete.button'),
  ),
});

defineScreenshots('repeat', {
  once: defineNewState(editor => editor.pressControl('editor.repeat.title')),
  weekly: defineNewState(async (editor, page) => {
    await editor.chooseFrequency('weekly');
    await page.getByRole('checkbox').nth(4).click();
    await editor.pressControl('editor.repeat.increaseInterval');
    await editor.pressControl('editor.repeat.endDate', 'switch');
  }),
  'skipped-months': defineNewState(async (editor, page) => {
    await editor.setDate('2027-03-31');
    await editor.chooseFrequency('monthly');
    await scrollToEnd(page);
  }),
  'leap-day': defineNewState(async editor => {
    await editor.setDate('2028-02-29');
    await editor.chooseFrequency('yearly');
  }),
  errors: defineNewState(async (editor, page) => {
    await editor.chooseFrequency('weekly');
    await page.getByRole('checkbox', { checked: true }).click();
    await editor.fillField('editor.repeat.interval', '');
  }),
});

defineScreenshots('zone-picker', {
  list: defineNewState(async editor => {
    await fillClientCall(editor);
    await editor.pressControl('common.save');
    await editor.pressControl('schedule.add');
    await editor.pressControl('zonePicker.title');
  }),
  'results-twelve-hour': defineNewState(editor => editor.searchZones('san'), {
    clock: 12,
  }),
  'no-results': defineNewState(editor => editor.searchZones('qqqqqq')),
});

defineScreenshots('place-picker', {
  empty: defineNewState(editor => editor.pressControl('places.title'), {
    sample: false,
  }),
  saved: defineSavedState(editor => editor.pressControl('places.title')),
  results: defineNewState(async editor => {
    await editor.searchPlaces('tokyo');
    await editor.pressControl('places.nearMe', 'checkbox');
  }),
  'no-results': defineNewState(editor => editor.searchPlaces('12 Qqqq Street')),
  loading: defineNewState(
    async (editor, page) => {
      // A handler that does not respond leaves the request pending.
      await page.route('**/places/search?*', () => {});
      await editor.searchPlaces('tokyo');
    },
    { api: '/api' },
  ),
  offline: defineNewState(editor => editor.searchPlaces('tokyo'), {
    offline: true,
  }),
  'offline-saved': defineNewState(editor => editor.searchPlaces('cowork'), {
    offline: true,
  }),
  'location-denied': defineNewState(
    async editor => {
      await editor.searchPlaces('tokyo');
      await editor.pressControl('places.nearMe', 'checkbox');
    },
    { location: 'denied' },
  ),
  manual: defineNewState(async editor => {
    await editor.searchPlaces('Hotel Sakura');
    await editor.pressControl('places.enterManually');
  }),
  menu: defineSavedState(openPlaceMenu),
  delete: defineSavedState(async (editor, page) => {
    await openPlaceMenu(editor, page);
    await editor.pressControl('common.delete');
  }),
});
