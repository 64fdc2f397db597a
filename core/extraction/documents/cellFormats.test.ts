import { formatCellNumber, readCellFormats } from './cellFormats';

test.each([
  [164, '148.8', '148.80'],
  [2, '1.005', '1.01'],
  [2, '-1.005', '-1.01'],
  [10, '0.33333333333', '33.33%'],
  [20, '0.354166', '08:30'],
  [58, '45366', '2024-03-15'],
])('numFmtId=%i shows %s as %s', async (formatId, storedValue, expectedText) => {
  const [format] = await readCellFormats(
    `<numFmt numFmtId="164" formatCode="#,##0.00 CHF"/><xf numFmtId="${formatId}"/>`,
  );
  expect(formatCellNumber(storedValue, format, false)).toBe(expectedText);
});
