// Minimal documents of each zipped format, built in memory.
import { zipSync } from 'fflate';

export function createZip(parts: Record<string, string | Uint8Array>, level: 0 | 1 = 1) {
  const entries = Object.entries(parts).map(([name, content]) => [
    name,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}

export const encodeUtf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

/** Each pair is a type and a target. The ids are rId0, rId1 and so on. */
function createRelationships(...pairs: [string, string][]) {
  const elements = pairs.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Type="http://example.com/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

const createOfficeFile = (mainName: string, mainXml: string, parts: Record<string, string>) =>
  createZip({
    '_rels/.rels': createRelationships(['officeDocument', mainName]),
    [mainName]: mainXml,
    ...parts,
  });

export const createParagraph = (...runs: string[]) =>
  `<w:p>${runs.map((run) => `<w:r><w:t>${run}</w:t></w:r>`).join('\n')}</w:p>`;

export const createDocx = (bodyXml: string, footer = '') =>
  createOfficeFile('word/document.xml', `<w:document><w:body>${bodyXml}</w:body></w:document>`, {
    'word/_rels/document.xml.rels': createRelationships(['footer', 'Footer1.xml']),
    'word/footer1.xml': `<w:ftr>${createParagraph(footer)}</w:ftr>`,
  });

export const createPptx = () =>
  createOfficeFile(
    'ppt/presentation.xml',
    '<p:sldIdLst><p:sldId id="9" r:id="rId1"/><p:sldId id="8" r:id="rId0"/></p:sldIdLst>',
    {
      'ppt/_rels/presentation.xml.rels': createRelationships(
        ['slide', 'slides/slide1.xml'],
        ['slide', '/ppt/slides/slide2.xml'],
      ),
      'ppt/slides/slide1.xml':
        '<a:p><a:r><a:t>Closing</a:t></a:r><a:fld type="slidenum"><a:t>2</a:t></a:fld></a:p>',
      'ppt/slides/slide2.xml': '<a:p><a:r><a:t>Opening</a:t></a:r></a:p>',
      'ppt/slides/_rels/slide2.xml.rels': createRelationships([
        'notesSlide',
        '../notesSlides/notesSlide1.xml',
      ]),
      'ppt/notesSlides/notesSlide1.xml': '<a:p><a:r><a:t>Speak slowly</a:t></a:r></a:p>',
    },
  );

export const createXlsx = () =>
  createOfficeFile(
    'xl/workbook.xml',
    '<workbook><sheets><sheet name="Costs" r:id="rId0"/></sheets></workbook>',
    {
      'xl/_rels/workbook.xml.rels': createRelationships(
        ['worksheet', 'worksheets/sheet1.xml'],
        ['sharedStrings', 'sharedStrings.xml'],
        ['styles', 'styles.xml'],
      ),
      'xl/sharedStrings.xml':
        '<sst><si><r><t>Ferry</t></r><r><t>boat</t></r></si><si/><si><t>東京</t><rPh><t>トウキョウ</t></rPh></si></sst>',
      'xl/styles.xml': `<styleSheet><numFmt numFmtId="164" formatCode="[Red]0.00&quot; days&quot;"/><numFmt numFmtId="165" formatCode="00000"/>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="9"/><xf numFmtId="165"/></cellXfs></styleSheet>`,
      'xl/worksheets/sheet1.xml': `<sheetData>
      <row><c t="s"><v>0</v></c><c t="s"/><c t="s"><v>2</v></c><c t="inlineStr"><is><t>Cabin</t></is></c></row>
      <row><c s="1"><v>45366</v></c><c><f>A1+1</f><v>1.1000000000000001</v></c><c s="2"><v>148.8</v></c>
        <c s="3"><v>0.07</v></c><c s="4"><v>471</v></c></row></sheetData>`,
    },
  );

export const createOpenDocument = (bodyXml: string, manifestXml = '') =>
  createZip({
    'META-INF/manifest.xml': `<manifest:manifest>${manifestXml}</manifest:manifest>`,
    'content.xml': `<office:body>${bodyXml}</office:body>`,
  });

export const createEpub = (parts: Record<string, string> = {}) =>
  createZip({
    'META-INF/container.xml': '<container><rootfile full-path="book/content.opf"/></container>',
    'book/content.opf': `<package><metadata><dc:title>Tides</dc:title><dc:language>en</dc:language></metadata>
      <manifest><item id="a" href="text/low%20water.xhtml"/><item id="b" href="höhe.xhtml"/></manifest>
      <spine><itemref idref="b"/><itemref idref="a"/></spine></package>`,
    'book/text/low water.xhtml': '<html><head><title/><script/></head><body><p>Ebb</p></body></html>',
    'book/höhe.xhtml': '<html><head><title>Tides</title></head><body><p>Flood</p></body></html>',
    ...parts,
  });

export const createPass = (message: string) =>
  createZip({
    'pass.json': `{"organizationName": "Harbour Ferries", "authenticationToken": "private-token",
      "barcode": {"format": "PKBarcodeFormatAztec", "message": "${message}", "messageEncoding": "iso-8859-1"},
      "boardingPass": {"transitType": "PKTransitTypeBoat", "primaryFields": [{"key": "deck", "label": "deck_label", "value": 7},]}}`,
    'en.lproj/pass.strings': encodeUtf16('/* Labels */\n"deck_label" = "Deck";'),
  });
