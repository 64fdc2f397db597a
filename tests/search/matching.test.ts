import { openSearchLibrary } from './searchLibrary';

// [class, query, the text with its expected highlights]
const MATCHING_CASES = [
  ['letter case', 'BOARD', '[Board]ing pass'],
  ['acute accent', 'cafe', '[Café] Central'],
  ['accent in the query', 'café', '[Cafe] Central'],
  ['decomposed accent', 'cafe', '[Cafe\u0301] Central'],
  ['stacked accents', 'viet', 'Tiếng [Việt]'],
  ['sharp s', 'hauptstrasse', '[Hauptstraße] 5'],
  ['sharp s in the query', 'größe', '[GROSSE] Auswahl'],
  ['stroked letters', 'wroclaw bodo da', '[Wrocław], [Bodø], [Đà] Nẵng'],
  ['ae and oe', 'aero oeuvre', '[Ærø] [œuvre]'],
  ['dotless and dotted i', 'kadikoy izmir', '[Kadıköy] [İzmir]'],
  ['ligature', 'confirm', '[Conﬁrm]ation'],
  ['full-width forms', 'pdf 12', '[ＰＤＦ] [１２]'],
  ['soft hyphen', 'versicherung', '[Ver\u00adsiche\u00adrung]'],
  ['zero-width space', 'warranty', '[war\u200branty]'],
  ['direction marks', '\u200eticket\u200f', '[Ticket]'],
  ['Greek tonos and final sigma', 'οδος', '[ΟΔΌΣ] 4'],
  ['Cyrillic yo', 'елка', 'Купить [Ёлка]'],
  ['decomposed short i', 'музей', '[Музеи\u0306]'],
  ['Arabic vowel marks', 'كتاب', '[كِتَاب]'],
  ['Arabic hamza', 'احمد', '[أحمد]'],
  ['Arabic-Indic digits', '4471', 'رقم [٤٤٧١]'],
  ['Hebrew points', 'שלום', '[שָׁלוֹם]'],
  ['Devanagari nukta', 'जरूर', '[ज\u093cरूर]'],
  ['Chinese word inside a run', '车票', '明天的火[车票]已经买好'],
  ['two Chinese words', '买好 明天', '[明天]的火车票已经[买好]'],
  ['last Chinese character', '好', '已经买[好]'],
  ['Latin word inside Chinese', 'iphone', '新的[iPhone]手机'],
  ['Japanese word inside a run', '領収書', 'ホテルの[領収書]です'],
  ['half-width kana', 'ガイド', '旅の[ｶﾞｲﾄﾞ]'],
  ['Thai word inside a run', 'ใบเสร็จ', 'เก็บ[ใบเสร็จ]ไว้'],
  ['Khmer word inside a run', 'សំបុត្រ', 'ទិញ[សំបុត្រ]ឡាន'],
  ['Korean word inside a run', '영수증', '호텔[영수증]보관'],
  ['Korean syllable without its final', '하', '[한]국'],
  ['Korean initial of the next syllable', '한ㄱ', '[한국]'],
  ['emoji', '🧾', '[🧾]lunch'],
  ['word after an emoji', 'lunch', '🧾[lunch]'],
  ['emoji with a skin tone', '👍', '[👍🏽] good'],
  ['flag', '🇵🇹', '🇪🇸[🇵🇹]'],
  ['c++', 'c++', 'Modern [C++]17'],
  ['c#', 'c#', '[C#] basics'],
  ['number sign after a word', 'order# 12', '[Order] [12]'],
  ['e-mail address', 'desk@hotel.example', '[desk]@[hotel].[example]'],
  ['digits after letters', '4471', 'INV[4471]'],
  ['leading zeros', '4471', '#00[4471]'],
  ['code typed without its hyphen', 'inv4471', '[INV]-[4471]'],
  ['code typed with a hyphen', 'inv-4471', '[INV4471]'],
  ['camelCase', 'pass', 'boarding[Pass].pdf'],
  ['camelCase as one word', 'boardingpass', '[boardingPass].pdf'],
  ['acronym before a word', 'report', 'PDF[Report]'],
  ['snake_case', 'return', 'tax_[return]_2026'],
  ['word typed without its hyphen', 'wifi', '[Wi-Fi] password'],
  ['non-breaking hyphen', 'wifi', '[Wi\u2011Fi]'],
  ['word typed without its apostrophe', 'oclock', 'five [o’clock]'],
  ['hyphen in the query', 'sign-up', '[Sign]-[up] form'],
  ['unclosed quote', '"lemon cake', '[Lemon] [cake] recipe'],
  ['FTS5 operators as words', 'near not and or', '[Or] [not], [and] [near]'],
  ['FTS5 punctuation', 'terms:(^lease*) {x}', '[Lease] [terms] [x]'],
  ['SQL wildcards and quotes', "100% it's_", '[It]’[s] [100]%'],
];

test.each(MATCHING_CASES)('%s: %s', async (_, query, expectedSnippet) => {
  const text = expectedSnippet.replace(/[[\]]/g, '');
  const library = await openSearchLibrary([
    { body: text },
    { note: text },
    { title: text },
    { title: 'zzz' },
  ]);
  expect(await library.findIndexes(query)).toEqual([0, 1, 2]);
  expect(await library.listSnippets(query)).toEqual([expectedSnippet, expectedSnippet, null]);
  const { terms } = await library.readPage(query);
  expect(terms.filter(({ term, typedTerm, isSubstring }) => isSubstring || term !== typedTerm)).toEqual([]);
});

test.each([
  ['мой', 'мои'],
  ['мои', 'мой'],
  ['कुतुब', 'किताब'],
  ['c++', 'cat c#'],
  ['c#', 'cat c++'],
  ['🇵🇹', '🇯🇵🇹🇭'],
  ['酒店 发票', '酒店地址'],
  ['board', 'keyboard'],
  ['lemon cake', 'lemon tart'],
])('%s does not match %s', async (query, otherTitle) => {
  const library = await openSearchLibrary([{ title: query }, { title: otherTitle }]);
  expect(await library.findIndexes(query)).toEqual([0]);
});

test('each word can match in another field', async () => {
  const fields = {
    title: 'Ferry',
    note: 'window seat',
    body: 'Departure at noon',
    barcode: 'TKT90210',
    tags: ['summer trip'],
    bundleTitle: 'Azores',
  };
  const incompleteDocuments = Object.keys(fields).map((name) => ({ ...fields, [name]: undefined }));
  const library = await openSearchLibrary([fields, ...incompleteDocuments]);
  expect(await library.findIndexes('fer seat depart 90210 trip azor')).toEqual([0]);
});

test('a link is found by its URL, as written and decoded', async () => {
  const url = 'https://de.wiki.example/wiki/K%C3%B6lner_Dom?id=77&bad=%E9';
  const library = await openSearchLibrary([{ title: 'Cathedral', url }, { url: 'https://other.example' }]);
  for (const query of [url, 'wiki.example', 'kölner dom', 'kolner', 'id=77']) {
    expect(await library.findIndexes(query)).toEqual([0]);
  }
  expect(await library.listSnippets('kolner')).toEqual([expect.stringContaining('/[Kölner]_Dom')]);
});

test('a query without words lists everything', async () => {
  const library = await openSearchLibrary([{ title: 'a' }, { title: 'b' }]);
  for (const query of ['', '  ', '"', '*', '\0', '\ud800', '-()']) {
    expect(await library.findIndexes(query)).toEqual([0, 1]);
  }
});

test('every word of a long run without whitespace is indexed', async () => {
  const words = Array.from({ length: 60 }, (_, index) => `${1000 + index}word`);
  const characters = Array.from({ length: 350 }, (_, index) => String.fromCharCode(0x4e00 + index)).join('');
  const library = await openSearchLibrary([{ body: words.join('|') }, { body: characters }]);
  for (const word of words) expect(await library.findIndexes(word)).toEqual([0]);
  for (const offset of [0, 150]) {
    expect(await library.findIndexes(characters.slice(offset, offset + 200))).toEqual([1]);
  }
});
