import { openReminder } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

async function showPlaceCard({ page }) {
  await openReminder(page, 'Design review');
  const placeCard = page.getByRole('button', { name: 'Coworking space' });
  await placeCard.evaluate(card => card.scrollIntoView());
  return placeCard;
}

defineScreenshots('directions', {
  'place-card': { conditions: { sample: true }, prepare: showPlaceCard },
  sheet: {
    conditions: { sample: true },
    async prepare({ page }) {
      const placeCard = await showPlaceCard({ page });
      await placeCard.click();
    },
  },
});
