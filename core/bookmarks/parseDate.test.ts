import { parseDate } from './parseDate';

const TIME = Date.UTC(2021, 2, 4, 17, 6, 7);

test.each([
  '1614877567',
  '1614877567.0',
  '1614877567,00',
  "'1614877567",
  '1,614,877,567',
  '1.614.877.567',
  '1\u00a0614\u00a0877\u00a0567',
  '１６１４８７７５６７',
  '1614877567000',
  '1614877567000000',
  '1614877567000000000',
  '13259351167000000',
  '44259.712581',
  '20210304170607',
  '20210304T170607Z',
  '2021-03-04T17:06:07.000Z',
  '2021-03-04t17:06:07z',
  '2021-03-04 17:06:07',
  '2021-03-04 17:06:07 UTC',
  '2021-03-04 18:06:07 CET',
  '2021-03-04 22:36:07 +0530 IST',
  '2021-03-04 17:06:07.000000+00',
  '2021-03-04T22:36:07+05:30',
  '2021-03-04T13:36:07-0330',
  '2021-03-05T02:06:07+09:00',
  '2021/3/4 5:06:07\u202fPM',
  '2021年3月4日 17:06:07',
  '04.03.2021 17:06:07',
  '4. 3. 21, 17:06:07',
  '04-MAR-21 17:06:07',
  '04/Mar/2021:20:06:07 +0300',
  'Thu, 04 Mar 2021 17:06:07 GMT',
  'Thu Mar  4 12:06:07 EST 2021',
  'Thu Mar 04 2021 18:06:07 GMT+0100 (Central European Standard Time)',
  'Thursday, March 4th, 2021 at 5:06:07 p.m.',
])('parses %s', (text) => {
  expect(parseDate(text).dayFirst).toBe(TIME);
});

test.each(['2021-09-04', '20210904', '4 September 2021', 'sept. 4, 2021'])(
  'parses %s as local midnight',
  (text) => {
    const time = new Date(2021, 8, 4).getTime();
    expect(parseDate(text)).toEqual({ dayFirst: time, monthFirst: time });
  },
);

test('keeps milliseconds, and parses 12 AM as midnight', () => {
  expect(parseDate('2021-03-04T17:06:07.123Z').dayFirst).toBe(TIME + 123);
  expect(parseDate('2021-03-04 12:30 AM').dayFirst).toBe(Date.UTC(2021, 2, 4, 0, 30));
});

test('returns a candidate for each valid order of day and month', () => {
  expect(parseDate('04/03/2021 0:00')).toEqual({
    dayFirst: Date.UTC(2021, 2, 4),
    monthFirst: Date.UTC(2021, 3, 3),
  });
  expect(parseDate('4/23/21 0:00')).toEqual({ dayFirst: NaN, monthFirst: Date.UTC(2021, 3, 23) });
});

test.each([
  '2021',
  'March 2021',
  '1.61E+09',
  '2021-02-30',
  '2021-02-30T00:00:00.000Z',
  '31/31/2021',
  '2021-03-04 25:00',
  '2021-03-04 17:06 IST',
  '3 days ago',
])('rejects %s', (text) => {
  expect(parseDate(text)).toEqual({ dayFirst: NaN, monthFirst: NaN });
});
