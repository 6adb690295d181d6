import { changeDevice } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';
import { createStateDefiner, serveApi, stubResponse } from '../support/sync';

const MESSAGE =
  'My 08:00 reminder rang a few minutes late after I landed in Lisbon.';

const defineState = createStateDefiner(serveApi());

async function openForm(driver, page, message = '', replyAddress = '') {
  await driver.openSettings();
  await driver.pressControl('feedback.title');
  await page.getByRole('textbox').first().fill(message);
  await page.getByRole('textbox').last().fill(replyAddress);
}

function defineSubmittedState(beforeSending) {
  return defineState(async (driver, page) => {
    await openForm(driver, page, MESSAGE);
    await beforeSending?.(page);
    await driver.pressControl('feedback.send');
  });
}

defineScreenshots('feedback', {
  empty: defineState(openForm),
  filled: defineState(async (driver, page) => {
    await openForm(driver, page, MESSAGE, 'me@example.org');
    await page.getByRole('checkbox').click();
  }),
  invalid: defineState(async (driver, page) => {
    await openForm(driver, page, '', 'me@');
    await driver.pressControl('feedback.send');
  }),
  offline: defineSubmittedState(page =>
    changeDevice(page, { isConnected: false }),
  ),
  unavailable: defineSubmittedState(page =>
    stubResponse(page, '/feedback', { status: 501 }),
  ),
  sent: defineSubmittedState(),
});
