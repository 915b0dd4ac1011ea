import { calculateScoreParts, selectEnergyScore } from './energyScore';

test('the score parts are the shares of their targets', () => {
  const parts = calculateScoreParts({
    gender: 'male',
    durationSec: 600,
    distanceM: 650,
    topSpeedKmh: 25.2,
    sprintCount: 10,
    accelCount: 4,
    decelCount: 5,
    directionChanges: 6,
  });

  expect(parts).toEqual({ workRate: 0.5, speed: 0.65, agility: 0.25 });
});

test('the indoor flag selects the score, so the toggle is reversible', () => {
  const figures = { outdoorScore: 71, indoorScore: 58 };

  expect([true, false].map(indoor => selectEnergyScore(figures, indoor))).toEqual([58, 71]);
});
