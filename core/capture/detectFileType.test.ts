import { detectFileType } from './detectFileType';

const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const HEADERS = {
  png: '\x89PNG\r\n\x1a\n\0\0\0\rIHDR',
  jpeg: '\xff\xd8\xff\xe0\0\x10JFIF\0\x01',
  webp: 'RIFF\x10\0\0\0WEBPVP8 ',
  heic: '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
  tiff: 'II*\0\x08\0\0\0',
  mp4: '\0\0\0\x18ftypmp42\0\0\0\0',
  pdf: '%PDF-1.7\n',
  paddedPdf: '\xef\xbb\xbf\r\n%PDF-1.4\n',
  zip: 'PK\x03\x04\x14\0\0\0',
  text: 'BMW service is due',
  textAboutPdf: 'A PDF starts with %PDF-1.7',
  empty: '',
};

test.each([
  // header, name, sender's type, kind, MIME type, extension
  ['png', 'Screenshot.png', 'image/png', 'image', 'image/png', 'png'],
  ['png', null, null, 'image', 'image/png', 'png'],
  ['png', 'scan.pdf', 'application/pdf', 'image', 'image/png', 'png'],
  ['jpeg', 'IMG_1.JPEG', 'image/*', 'image', 'image/jpeg', 'jpeg'],
  ['jpeg', '1000004821', 'image/jpg', 'image', 'image/jpeg', 'jpg'],
  ['webp', 'photo.jpg', 'image/jpeg', 'image', 'image/webp', 'webp'],
  ['heic', 'IMG_2.HEIC', 'image/heic', 'image', 'image/heic', 'heic'],
  ['heic', 'IMG_2.heic', 'image/heif', 'image', 'image/heic', 'heic'],
  ['heic', null, null, 'image', 'image/heif', 'heif'],
  ['tiff', 'IMG_3.DNG', 'image/x-adobe-dng', 'image', 'image/x-adobe-dng', 'dng'],
  ['pdf', 'download', 'text/plain', 'pdf', 'application/pdf', 'pdf'],
  ['pdf', 'ticket.php', null, 'pdf', 'application/pdf', 'pdf'],
  ['paddedPdf', 'bill.pdf', 'application/octet-stream', 'pdf', 'application/pdf', 'pdf'],
  ['paddedPdf', 'bill.pdf', 'application/x-pdf', 'pdf', 'application/pdf', 'pdf'],
  ['paddedPdf', 'bill.bin', null, 'pdf', 'application/pdf', 'pdf'],
  ['empty', 'bill.pdf', '*/*', 'pdf', 'application/pdf', 'pdf'],
  ['textAboutPdf', 'formats.txt', null, 'file', 'text/plain', 'txt'],
  ['text', 'car.txt', 'Text/Plain; charset=UTF-8', 'file', 'text/plain', 'txt'],
  ['text', 'main.py', 'text/plain', 'file', 'text/plain', 'py'],
  ['text', 'logo.svg', null, 'file', 'image/svg+xml', 'svg'],
  ['text', 'README', null, 'file', null, null],
  ['mp4', 'clip.mp4', 'video/mp4', 'file', 'video/mp4', 'mp4'],
  ['zip', 'Letter.docx', 'application/octet-stream', 'file', DOCX_TYPE, 'docx'],
  ['zip', 'Letter.docx', 'application/zip', 'file', DOCX_TYPE, 'docx'],
  ['zip', 'Letter.docx', 'text/plain', 'file', DOCX_TYPE, 'docx'],
  ['zip', 'Minutes 12.03.2026', DOCX_TYPE, 'file', DOCX_TYPE, 'docx'],
  ['zip', 'flight.pkpass', null, 'file', 'application/vnd.apple.pkpass', 'pkpass'],
  ['zip', 'photos.pdf', 'application/pdf', 'file', 'application/zip', 'zip'],
])(
  '%s content named %s and sent as %s has kind %s',
  (header, name, senderType, kind, mimeType, extension) => {
    const bytes = new Uint8Array(Buffer.from(HEADERS[header], 'latin1'));
    expect(detectFileType(bytes, { name, mimeType: senderType })).toEqual({ kind, mimeType, extension });
  },
);
