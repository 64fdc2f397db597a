import fc from 'fast-check';
import Papa from 'papaparse';
import { UserFacingError } from '../errors';
import type { FileService } from '../services';
import { readBookmarkFile } from './readBookmarkFile';

const NOW = Date.UTC(2026, 0, 1);
const TIME = 1_700_000_000_000;

function readFile(content: string | Buffer, name: string | null = null, sizeBytes?: number | null) {
  const bytes = new Uint8Array(Buffer.from(content));
  const files = {
    getFileSize: async () => (sizeBytes === undefined ? bytes.length : sizeBytes),
    readBytes: async () => bytes,
  } as unknown as FileService;
  return readBookmarkFile(
    files,
    { uri: 'file:///input', name, mimeType: null, isTemporary: false },
    async () => {},
  );
}

const readBookmarks = async (...input: Parameters<typeof readFile>) => (await readFile(...input)).bookmarks;
const readField = async (
  content: string | Buffer,
  field: 'url' | 'title' | 'note' | 'tagNames' | 'createdAt',
) => (await readBookmarks(content)).map((bookmark) => bookmark[field]);

async function readRefusal(...input: Parameters<typeof readFile>) {
  const error = await readFile(...input).catch((reason) => reason);
  expect(error).toBeInstanceOf(UserFacingError);
  return error.message;
}

const createHtml = (...entries: string[]) =>
  `<!DOCTYPE NETSCAPE-Bookmark-file-1>\n<TITLE>Bookmarks</TITLE>\n<H1>My links</H1>\n<DL><p>\n${entries.join('\n')}\n</DL><p>\n`;
const createFolder = (name: string, attributes: string, ...entries: string[]) =>
  `<DT><H3 ${attributes}>${name}</H3>\n<DL><p>\n${entries.join('\n')}\n</DL><p>`;
const createLink = (path: string, attributes = '', title = path) =>
  `<DT><A HREF="https://example.com/${path}" ${attributes}>${title}</A>`;

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

describe('bookmark HTML', () => {
  const html = createHtml(
    createFolder(
      'Food',
      '',
      createLink(
        'soup?a=1&amp;b=2&copy=3',
        'ADD_DATE="1700000000" TAGS="Quick,day trip"',
        'Soup &amp; crêpes',
      ),
      '<DD>First\nsecond',
    ),
    createLink('plain'),
  );

  test('reads the URL, title, tags, note and date', async () => {
    expect(await readBookmarks(html)).toMatchObject([
      {
        url: 'https://example.com/soup?a=1&b=2&copy=3',
        title: 'Soup & crêpes',
        tagNames: ['quick', 'day trip', 'food'],
        note: 'First\nsecond',
        createdAt: TIME,
      },
      { title: 'plain', tagNames: [], note: '', createdAt: NOW },
    ]);
  });

  test.each([
    ['lowercase markup', html.replace(/<\/?\w+|\w+="/g, (markup) => markup.toLowerCase())],
    ['CR line breaks', html.replaceAll('\n', '\r')],
    ['no line breaks between tags', html.replaceAll('>\n', '>')],
    ['no doctype', html.replace(/.*\n/, '')],
    ['a title line', `My bookmarks\n\n${html}`],
    ['UTF-16', Buffer.from(`\ufeff${html}`, 'utf16le')],
    ['a declared charset', Buffer.from(`<META CHARSET="windows-1252">${html}`, 'latin1')],
  ])('gives the same result with %s', async (_, variant) => {
    expect(await readFile(variant)).toEqual(await readFile(html));
  });

  test('tags a link with each enclosing folder, despite descriptions and optional end tags', async () => {
    const inner = `<DT><H3>Lisbon, Porto</H3>\n<DD>Folder description\n<DL><p>${createLink('b')}<DD>Note</DD></DT>${createLink('c')}</DL><p>`;
    const content = createHtml(
      createFolder('Travel', '', createLink('a'), inner, createLink('d')),
      createFolder('Empty', ''),
      createLink('e'),
    );
    expect(await readField(content, 'tagNames')).toEqual([
      ['travel'],
      ['travel', 'lisbon porto'],
      ['travel', 'lisbon porto'],
      ['travel'],
      [],
    ]);
    expect(await readField(content, 'note')).toEqual(['', 'Note', '', '', '']);
  });

  test.each([
    ['Kirjanmerkkipalkki', 'ADD_DATE="1" PERSONAL_TOOLBAR_FOLDER="true"'],
    ['Muut kirjanmerkit', 'ADD_DATE="1" UNFILED_BOOKMARKS_FOLDER="true"'],
    ['Lukulista', 'id="com.apple.ReadingList"'],
    ['Mobile Lesezeichen', 'ADD_DATE="1"'],
    ['Favoris', 'FOLDED'],
    ['Unlabeled', 'ADD_DATE="1"'],
    ['Tagnook', ''],
  ])('makes no tag of the root folder %s', async (name, attributes) => {
    const content = createHtml(createFolder(name, attributes, createFolder('Work', '', createLink('a'))));
    expect(await readField(content, 'tagNames')).toEqual([['work']]);
  });

  test('keeps a user folder that has the name of another browser’s root', async () => {
    const content = createHtml(
      createFolder('Favorites', 'ADD_DATE="1"', createFolder('Unsorted', '', createLink('a'))),
    );
    expect(await readField(content, 'tagNames')).toEqual([['favorites', 'unsorted']]);
  });

  test('reads the HTML lists of Pocket and Instapaper', async () => {
    const pocket =
      '<h1>Read Archive</h1><ul><li><a href="https://example.com/a" time_added="1700000000" tags="x,y">A</a></li></ul>';
    expect(await readBookmarks(pocket)).toMatchObject([
      { title: 'A', tagNames: ['x', 'y'], createdAt: TIME },
    ]);
    const instapaper = `<title>Instapaper: Export</title><h1>Unread</h1><ol><li><a href="https://example.com/a">A</a></ol>
      <h1>Essays</h1><ol><li><a href="https://example.com/b">B</a></ol>`;
    expect(await readField(instapaper, 'tagNames')).toEqual([[], ['essays']]);
  });

  test('keeps unescaped markup in a title as text', async () => {
    const titles = ['Vec<T> in Rust', 'The <script> element', 'Last'];
    const content = createHtml(...titles.map((title, index) => createLink(`${index}`, '', title)));
    expect(await readField(content, 'title')).toEqual(titles);
  });

  test('keeps a link or a list in a note as part of the note', async () => {
    const content = createHtml(
      createLink('a'),
      '<DD>See <a href="https://example.com/b">this</a><ul><li>one</ul><br>end',
    );
    expect(await readField(content, 'note')).toEqual(['See this\none\nend']);
  });

  test('reads a line that spans many chunks', async () => {
    const paths = Array.from({ length: 3000 }, (_, index) => `${index}`);
    const content = createHtml(paths.map((path) => createLink(path, '', `${path} &amp; 😀`)).join(''));
    expect(await readField(content, 'title')).toEqual(paths.map((path) => `${path} & 😀`));
  });

  test('counts entries that are not web links, and omits them', async () => {
    const entries = ['javascript:void(0)', 'place:sort=8', 'file:///a.pdf', ''].map(
      (url) => `<DT><A HREF="${url}">Other</A>`,
    );
    expect(await readFile(createHtml(...entries, createLink('a')))).toMatchObject({
      bookmarks: [{ title: 'a' }],
      entryCount: 5,
    });
  });
});

describe.each([
  {
    service: 'Pocket',
    rows: [
      ['title', 'url', 'time_added', 'tags', 'status'],
      ['Maps, "offline"', 'https://example.com/@1,2', '1700000000', 'München|day trip|travel', 'unread'],
      ['https://example.com/b', 'https://example.com/b', '1700000060', '', 'archive'],
    ],
    note: '',
  },
  {
    service: 'Raindrop',
    rows: [
      ['id', 'title', 'note', 'excerpt', 'url', 'folder', 'tags', 'created', 'cover'],
      [
        '1',
        'Maps, "offline"',
        'Mine\ntoo',
        'Theirs',
        'https://example.com/@1,2',
        'Day trip / Travel',
        'München, day trip',
        '2023-11-14T22:13:20.000Z',
        'https://example.com/a.png',
      ],
      ['2', '', '', '', 'https://example.com/b', 'Unsorted', '', '2023-11-14T22:14:20.000Z', ''],
    ],
    note: 'Mine\ntoo\n\nTheirs',
  },
  {
    service: 'Instapaper',
    rows: [
      ['URL', 'Title', 'Selection', 'Folder', 'Timestamp', 'Tags'],
      [
        'https://example.com/@1,2',
        'Maps, "offline"',
        'A quote',
        'Travel',
        '1700000000',
        '["M\\u00fcnchen","day trip"]',
      ],
      ['https://example.com/b', '', '', 'Unread', '1700000060', '[]'],
    ],
    note: 'A quote',
  },
])('$service CSV', ({ rows, note }) => {
  const formatCsv = (data = rows, options: Papa.UnparseConfig = {}) =>
    Papa.unparse(data, { newline: '\n', ...options });
  const [header, firstRow, secondRow] = rows;

  test.each([
    ['no changes', formatCsv()],
    ['semicolons and a sep line', `sep=;\n${formatCsv(rows, { delimiter: ';' })}`],
    ['tabs', formatCsv(rows, { delimiter: '\t' })],
    ['pipes', formatCsv(rows, { delimiter: '|' })],
    ['a space before each quoted cell', formatCsv(rows, { delimiter: ', ', quotes: true })],
    ['a byte-order mark and CRLF', `\ufeff${formatCsv().replaceAll('\n', '\r\n')}\r\n`],
    ['UTF-16', Buffer.from(`\ufeff${formatCsv()}`, 'utf16le')],
    [
      'other header spelling',
      formatCsv([header.map((name) => name.toUpperCase().replace('_', ' ')), firstRow, secondRow]),
    ],
    ['reversed columns', formatCsv(rows.map((row) => [...row].reverse()))],
    ['title rows', `URL\n"My export,,\n# Source: https://example.com/\n\n${formatCsv()}`],
    [
      'empty rows and a footer',
      formatCsv([header, [''], firstRow, header.map(() => ''), secondRow, ['2 links']]),
    ],
    ['a repeated header', formatCsv([header, firstRow, header, secondRow])],
    ['trailing delimiters', formatCsv([header, [...firstRow, ''], [...secondRow, '']])],
  ])('reads a file with %s', async (_, content) => {
    expect(await readFile(content, 'export.csv')).toMatchObject({
      entryCount: 2,
      bookmarks: [
        {
          url: 'https://example.com/@1,2',
          title: 'Maps, "offline"',
          tagNames: ['münchen', 'day trip', 'travel'],
          note,
          createdAt: TIME,
        },
        { url: 'https://example.com/b', title: '', tagNames: [], note: '', createdAt: TIME + 60_000 },
      ],
    });
  });
});

describe('any CSV', () => {
  test('reads quoted cells across chunk boundaries', async () => {
    const noteArbitrary = fc.string({ unit: fc.constantFrom('a', '"', ',', '\n', ' '), maxLength: 40 });
    await fc.assert(
      fc.asyncProperty(noteArbitrary, async (text) => {
        const rows = Array.from({ length: 3000 }, (_, index) => [
          `https://example.com/${index}`,
          `"${text}${index}"`,
        ]);
        expect(await readField(Papa.unparse([['url', 'note'], ...rows]), 'note')).toEqual(
          rows.map(([, note]) => note),
        );
      }),
      { seed: 1, numRuns: 4 },
    );
  });

  test('reads a first row that is longer than a chunk', async () => {
    const content = `url,note,title\nhttps://example.com/a,"${'a,\n'.repeat(100_000)}",A\nhttps://example.com/b,,B`;
    expect(await readField(content, 'title')).toEqual(['A', 'B']);
  });

  test.each(['Title,URL,Date Created,Folders', 'title,url,time_added (UTC),tags', 'Título,URL,Fecha,Tags'])(
    'recognizes the columns %s',
    async (header) => {
      expect(await readBookmarks(`${header}\nSoup,https://example.com/a,1700000000,food`)).toMatchObject([
        { title: 'Soup', createdAt: TIME, tagNames: ['food'] },
      ]);
    },
  );

  test('reads a bracketed tag list without quotation marks', async () => {
    const content = 'url,tags\nhttps://example.com/a,"[food, quick]"\nhttps://example.com/b,[todo]';
    expect(await readField(content, 'tagNames')).toEqual([['food', 'quick'], ['[todo]']]);
  });

  test('reads a single URL column, and completes a URL without a scheme', async () => {
    expect(await readField('url\nhttps://example.com/@1,2\nexample.com/b', 'url')).toEqual([
      'https://example.com/@1,2',
      'https://example.com/b',
    ]);
  });

  test.each([
    [
      'an unclosed quote',
      'title,url\n"A\nB",https://example.com/a\n"C,https://example.com/c',
      /^Line 4: “"C,https.*quotation mark/,
    ],
    [
      'an unquoted delimiter',
      'title,url,tags\n\nSoup, hot,https://example.com/a,',
      /^Line 3: “Soup, hot.*3 columns: it has 4/,
    ],
    ['an extra cell', 'url,title\nhttps://example.com/a,Soup, hot', /^Line 2: .*2 columns: it has 3/],
    ['mixed delimiters', 'title,url\nSoup;https://example.com/a', /^Line 2: .*2 columns: it has 1/],
    ['a password export', 'name,url,password,note\nA,https://example.com/,b,c', /^Line 1: .*password file/],
    ['no header', 'https://example.com/a,Soup', /^Line 1: .*no header.*Add a first row/],
  ])('refuses %s and names the line', async (_, content, expectedMessage) => {
    expect(await readRefusal(content, 'export.csv')).toMatch(expectedMessage);
  });
});

describe('dates', () => {
  const createCsv = (...dates: string[]) =>
    ['url,created', ...dates.map((date, index) => `https://example.com/${index},${date}`)].join('\n');

  test('takes the order of day and month from any date in the file', async () => {
    const expectedTimes = [new Date(2024, 1, 1).getTime(), new Date(2024, 1, 23).getTime()];
    expect(await readField(createCsv('01/02/2024', '23/02/2024'), 'createdAt')).toEqual(expectedTimes);
    expect(await readField(createCsv('02/01/2024', '02/23/2024'), 'createdAt')).toEqual(expectedTimes);
  });

  test.each(['', 'N/A', '0', '-11644473600', '2999-01-01'])('uses the import time for "%s"', async (date) => {
    expect(await readField(createCsv(date), 'createdAt')).toEqual([NOW]);
  });

  test.each([
    [
      createCsv('01/01/2024', '01/02/2024'),
      /^Line 3: “01\/02\/2024” could have the day or the month first\. Write it as year-month-day/,
    ],
    [
      createCsv('23/02/2024', '02/23/2024'),
      /^Line 3: “02\/23\/2024” has its day and month in a different order/,
    ],
    [createCsv('1.7E+09'), /^Line 2: “1.7E\+09” isn’t a complete date/],
    [createHtml(createLink('a'), createLink('b', 'ADD_DATE="2024-02-30"')), /^Line 6: “2024-02-30”/],
  ])('refuses an ambiguous or invalid date (%#)', async (content, expectedMessage) => {
    expect(await readRefusal(content)).toMatch(expectedMessage);
  });
});

describe('URL list', () => {
  test('reads URLs with their titles, and ignores headings', async () => {
    const lines = [
      'To read',
      '',
      '  https://example.com/a,b  ',
      'https://example.com/b | Second',
      '- [Third](https://example.com/c)',
      'www.example.com/d',
      'ftp://example.com/e',
    ];
    const { bookmarks, entryCount } = await readFile(lines.join('\r\n'), 'links.txt');
    expect(bookmarks.map(({ url, title }) => [url, title])).toEqual([
      ['https://example.com/a,b', ''],
      ['https://example.com/b', 'Second'],
      ['https://example.com/c', 'Third'],
      ['https://www.example.com/d', ''],
    ]);
    expect(entryCount).toBe(5);
  });

  test('reads the URLs of a line with a long title or with several links', async () => {
    const title = 'Long title '.repeat(40).trim();
    const content = `${title} https://example.com/a\n[Soup](https://example.com/b), or bread at https://example.com/c.`;
    expect(await readBookmarks(content)).toMatchObject([
      { url: 'https://example.com/a', note: title, isShortened: true },
      { url: 'https://example.com/b' },
      { url: 'https://example.com/c' },
    ]);
  });

  test('does not mistake one URL with commas for a table', async () => {
    const urls = ['https://example.com/news,1700000000,a.html', 'https://example.com/b'];
    expect(await readField(urls.join('\n'), 'url')).toEqual(urls);
  });

  test('reads titles that stand above their URLs', async () => {
    expect(await readField('First\nhttps://example.com/a\n\nSecond\nhttps://example.com/b', 'title')).toEqual(
      ['First', 'Second'],
    );
  });

  test.each([',', ', ', ';', ' ', '\t'])('reads one long line of URLs separated by %j', async (separator) => {
    const urls = Array.from({ length: 1500 }, (_, index) => `https://example.com/${index}`);
    expect(await readField(urls.join(separator), 'url')).toEqual(urls);
  });
});

describe('limits and duplicates', () => {
  test('merges entries with an identical URL', async () => {
    const content = createHtml(
      createLink('a', 'TAGS="x"', ''),
      '<DD>One',
      createFolder('Y', '', createLink('a', 'ADD_DATE="1700000000"', 'Title'), '<DD>Two'),
    );
    expect(await readBookmarks(content)).toMatchObject([
      {
        url: 'https://example.com/a',
        title: 'Title',
        tagNames: ['x', 'y'],
        note: 'One\n\nTwo',
        createdAt: TIME,
        isShortened: false,
      },
    ]);
  });

  test('keeps each entry whose URL differs by a slash or a parameter', async () => {
    const paths = ['a', 'a/', 'a?utm_source=mail'];
    expect(await readField(createHtml(...paths.map((path) => createLink(path))), 'title')).toEqual(paths);
  });

  test('shortens a title, a note, a tag name and a tag list', async () => {
    const names = Array.from({ length: 21 }, (_, index) => `tag${index}`);
    const content = createHtml(
      createLink('a', '', '😀'.repeat(201)),
      `${createLink('b')}<DD>${'n'.repeat(2001)}`,
      createFolder('f'.repeat(41), '', createLink('c')),
      createLink('d', `TAGS="${names.join()}"`),
    );
    expect(await readBookmarks(content)).toMatchObject([
      { isShortened: true, title: '😀'.repeat(200), note: '😀'.repeat(201) },
      { isShortened: true, note: 'n'.repeat(2000) },
      { isShortened: true, tagNames: ['f'.repeat(40)] },
      { isShortened: true, tagNames: names.slice(0, 20) },
    ]);
  });
});

describe('other files', () => {
  test.each([
    ['a web page', '<!doctype html><ul><li><a href="https://example.com/">Home</a></ul>'],
    ['JSON', '[\n  {\n    "url": "https://example.com/"\n  }\n]'],
    ['a PDF', '%PDF-1.4\n/URI (https://example.com/)'],
    ['binary data', '\x01\x02\nhttps://example.com/'],
    ['a header without rows', 'title,url,time_added\n'],
    ['text without links', 'Milk\nEggs'],
  ])('refuses %s', async (_, content) => {
    expect(await readRefusal(content)).toMatch(/^This file has no bookmarks/);
  });

  test.each([
    [null, /no longer available/],
    [0, /is empty/],
    [101 * 2 ** 20, /under 100 MB, and this one is 101 MB/],
  ])('refuses a file with sizeBytes=%s', async (sizeBytes, expectedMessage) => {
    expect(await readRefusal('https://example.com/', null, sizeBytes)).toMatch(expectedMessage);
  });
});

describe.each([
  ['export.csv', 'title,url\nMünchen,https://example.com/'],
  ['export.txt', 'title\turl\nMünchen\thttps://example.com/'],
  ['links.txt', 'Cities\nMünchen https://example.com/'],
  ['bookmarks.htm', `<DL>\n${createLink('', '', 'München')}`],
])('the encoding of %s', (name, content) => {
  test('is refused when it is not UTF-8', async () => {
    expect(await readRefusal(Buffer.from(content, 'latin1'), name)).toMatch(/^Line 2: .*CSV UTF-8/);
  });

  test('is accepted with a replacement character in valid UTF-8', async () => {
    expect(await readBookmarks(content.replace('ü', '\ufffd'), name)).toMatchObject([
      { title: 'M\ufffdnchen' },
    ]);
  });
});
