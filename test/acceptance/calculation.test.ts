import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { createTrack, createTrackPoint, createTrackRecording } from '@test/factories/recording';

test('acceptance check 3: a 22 km/h burst is a sprint for a woman and not for a man', () => {
  const recording = createTrackRecording(
    createTrack([
      { seconds: 30, speedKmh: 10 },
      { seconds: 4, speedKmh: 22 },
      { seconds: 30, speedKmh: 10 },
    ]),
  );

  const male = analyzeRecording(recording, { gender: 'male' }).figures;
  const female = analyzeRecording(recording, { gender: 'female' }).figures;

  expect(male).toMatchObject({ hsrCount: 1, sprintCount: 0 });
  expect(female).toMatchObject({ hsrCount: 1, sprintCount: 1 });
});

test('acceptance check 4: a point with an accuracy of 35 m adds no distance', () => {
  const track = createTrack([{ seconds: 10, speedKmh: 7.2 }]);
  track[5] = createTrackPoint(5, { eastM: 9, northM: 10, speedMs: 2, hAccM: 35 });

  const { figures } = analyzeRecording(createTrackRecording(track));

  expect(figures.distanceM).toBe(20);
});
