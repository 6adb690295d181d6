import { fireEvent, screen } from '@testing-library/react-native';

import { selectRecords } from '../../../src/application/selectors';
import { EMPTY_RECORDS } from '../../../src/domain/records/records';
import { saveAndReadReminder } from '../../../test/editor';
import { pressControl, renderApp, runInAct } from '../../../test/renderApp';

const ANIMATION_MS = 1000;

function finishAnimation() {
  return runInAct(() => jest.advanceTimersByTimeAsync(ANIMATION_MS));
}

async function openGuide() {
  const phone = await renderApp();
  await pressControl('See how it works');
  const [viewport] = screen.getByTestId('guide-carousel').children;
  await fireEvent(viewport, 'layout', {
    nativeEvent: { layout: { width: 390, height: 610 } },
  });
  // The carousel renders with the new size, and then exposes its current card.
  await finishAnimation();
  await finishAnimation();
  return phone;
}

async function showScenario(heading) {
  await pressControl(heading, 'tab');
  await finishAnimation();
}

it('shows the next scenario without a swipe', async () => {
  await openGuide();

  await pressControl('Next');
  await finishAnimation();

  expect(
    screen.getByRole('heading', { name: 'A weekly meeting at the office' }),
  ).toBeOnTheScreen();
});

it('closes from the last scenario', async () => {
  await openGuide();
  await showScenario('A birthday in another part of the world');

  await pressControl('Done');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

it('saves the prefilled reminder on Save', async () => {
  const phone = await openGuide();

  await pressControl('Try it');

  expect(await saveAndReadReminder(phone)).toMatchObject({
    title: 'Client call',
    tz: 'Asia/Tokyo',
    wallDate: '2027-03-10',
    wallTime: '16:00',
    earlyOffsetsMin: [5, 60],
  });
});

it('saves neither the prefilled reminder nor its place on Cancel', async () => {
  const phone = await openGuide();
  await showScenario('A weekly meeting at the office');
  await pressControl('Try it');
  expect(screen.getByLabelText('Location, London office')).toBeOnTheScreen();

  await pressControl('Cancel');

  expect(screen.getByRole('heading', { name: 'Guide' })).toBeOnTheScreen();
  expect(phone.select(selectRecords)).toEqual(EMPTY_RECORDS);
});
