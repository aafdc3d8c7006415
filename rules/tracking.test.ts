import { tidyTracking, trackingProblem, trackingUrl } from './tracking';

test.each([
  [' 9400 1112 0108 0805 4830 16 ', '9400111201080805483016'],
  ['1z5r89390357567127', '1Z5R89390357567127'],
  ['9400-1112-0108-0805-4830-16\n', '9400111201080805483016'],
  ['\u202a1Z\u00a05R8\u200b9390357567127\u202c', '1Z5R89390357567127'],
  ['１２３４５６ＡＢ', '123456AB'],
])('%j is stored as %s', (typed, stored) => {
  expect(trackingProblem(typed)).toBeUndefined();
  expect(tidyTracking(typed)).toBe(stored);
});

test.each([
  ['  ', /Enter the tracking number/],
  ['will ship monday', /at least 6 digits/],
  ['ABC12345', /at least 6 digits/],
  ['1234567', /8 to 40/],
  ['1'.repeat(41), /8 to 40/],
  ['https://example.com/?n=12345678', /not a link/],
])('%j is refused with its cause', (typed, cause) => {
  expect(trackingProblem(typed)).toMatch(cause);
});

test('only a known carrier has a tracking page', () => {
  expect(trackingUrl('ups', '1Z5R89390357567127')).toMatch(/^https:\/\/wwwapps\.ups\.com\/.*=1Z5R89390357567127$/);
  expect(trackingUrl('other', '12345678')).toBeUndefined();
});
