import { listOffers } from '../../../src/domain/premium/premiumPlans';
import { STORE_PLANS } from '../../../test/fakes/billing';

it.each([
  ['none', ['monthly', 'yearly', 'lifetime']],
  ['monthly', ['lifetime']],
  ['yearly', ['lifetime']],
  ['lifetime', []],
])('offers the owner of plan %s the plans %j', (activePlan, expected) => {
  const offers = listOffers(STORE_PLANS, activePlan);

  expect(offers.map(({ plan }) => plan)).toEqual(expected);
});

it.each([
  [990000, 6990000, 41],
  [1000000, 6000000, 50],
  [1000000, 6010000, 49],
  [1000000, 12000000, null],
  [1000000, 13000000, null],
  [0, 0, null],
])(
  'gives prices of %i a month and %i a year a saving of %p percent',
  (monthlyMicros, yearlyMicros, expected) => {
    const storePlans = [
      { plan: 'monthly', priceMicros: monthlyMicros },
      { plan: 'yearly', priceMicros: yearlyMicros },
    ];

    expect(listOffers(storePlans, 'none')[1].savingPercent).toBe(expected);
  },
);

it('claims no saving when the store has no monthly plan', () => {
  const [offer] = listOffers([{ plan: 'yearly', priceMicros: 1 }], 'none');

  expect(offer.savingPercent).toBeNull();
});
