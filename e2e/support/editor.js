import { getTranslator } from '../../src/i18n/i18n';
import { submitDateTime } from './preview';

/** Drives the Editor on `page`, in the language of `t`. */
export function createEditorDriver(page, t = getTranslator('en')) {
  /** Presses the control whose label, before any comma, is the string `key`. */
  function pressControl(key, role = 'button') {
    const name = new RegExp(`^${t(key)}(,|$)`);
    return page.getByRole(role, { name }).last().click();
  }

  function fillField(key, text) {
    return page.getByRole('textbox', { name: t(key), exact: true }).fill(text);
  }

  async function setDateTime(key, value) {
    await pressControl(key);
    await submitDateTime(page, value);
  }

  async function searchIn(key, query) {
    await pressControl(key);
    await page.getByRole('searchbox').fill(query);
  }

  return {
    pressControl,
    fillField,
    setDate: date => setDateTime('editor.date', date),
    setTime: time => setDateTime('editor.time', time),
    searchZones: query => searchIn('zonePicker.title', query),
    searchPlaces: query => searchIn('places.title', query),

    async chooseZone(query) {
      await searchIn('zonePicker.title', query);
      await page
        .getByRole('heading', { name: t('zonePicker.sections.results') })
        .waitFor();
      await page.getByRole('radio').first().click();
    },

    async choosePlace(name, query = name) {
      await searchIn('places.title', query);
      await page
        .getByRole('button', { name: `${name}, ` })
        .first()
        .click();
    },

    async chooseFrequency(freq) {
      await pressControl('editor.repeat.title');
      await pressControl(`editor.repeat.frequencies.${freq}`, 'radio');
    },
  };
}
