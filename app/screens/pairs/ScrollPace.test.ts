import { ScrollPace } from './ScrollPace';

/** Scrolls 40 pixels at a time, and gives the reports. */
function scroll(pace, from, to, { keepsUp = true } = {}) {
  const reports = [];
  for (let offset = from; offset !== to;) {
    offset += Math.sign(to - from) * 40;
    const urgency = pace.moveTo(offset);
    if (urgency) reports.push(`${offset} ${urgency}`);
    if (urgency && keepsUp) pace.drawn = offset;
  }
  return reports;
}

function underWay() {
  const pace = new ScrollPace();
  scroll(pace, 0, 200);
  return pace;
}

test('a steady scroll is reported about once a row', () => {
  expect(scroll(underWay(), 200, 1000)).toEqual(['440 soon', '680 soon', '920 soon']);
});

test('a turn is reported until the list has turned too', () => {
  const pace = underWay();
  scroll(pace, 200, 1000);
  expect(scroll(pace, 1000, 520)).toEqual(['960 soon', '920 soon', '880 soon', '840 soon', '800 soon', '560 soon']);
});

test('a slow drawing is left to finish, until a gap is near', () => {
  expect(scroll(underWay(), 200, 920, { keepsUp: false })).toEqual(['440 soon', '920 now']);
});

test('a jump is drawn at once', () => {
  expect(underWay().moveTo(9000)).toBe('now');
});

test('the place where a scroll ends is reported once', () => {
  const pace = underWay();
  expect([pace.moveTo(230), pace.restAt(230), pace.restAt(230)]).toEqual([undefined, 'soon', undefined]);
});
