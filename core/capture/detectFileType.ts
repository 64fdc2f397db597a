// Determines a file's kind from its signature, then its MIME type, then its extension.
import { filetypemime } from 'magic-bytes.js';
import mime from 'mime';
import { getExtension } from '../files/fileNames';
import type { SharedFile } from '../models';

interface FileType {
  kind: 'image' | 'pdf' | 'file';
  mimeType: string | null;
  /** For the stored file, so that a viewer opens a misnamed file as what it is. */
  extension: string | null;
}

/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
export const SIGNATURE_BYTE_COUNT = 1024;

const PDF_TYPE = 'application/pdf';
const ZIP_TYPE = 'application/zip';
// BMP is absent: its signature is the letters "BM", with which a text file can start.
const SIGNED_IMAGE_PATTERN = /^image\/(png|jpeg|gif|webp|heic|heif|avif|tiff)$/;
const GENERIC_TYPE_PATTERN = /\*|octet-stream|^application\/(binary|unknown|(x-|force-)?download)$/;
const ZIP_BASED_TYPE_PATTERN = /^(application|model)\/(?!(pdf|zip|x-zip-compressed)$)/;
// These camera formats have the TIFF signature.
const RAW_EXTENSION_PATTERN = /^(dng|cr2|nef|nrw|arw|pef|srw)$/;

function getKind(mimeType: string | null): FileType['kind'] {
  if (mimeType === PDF_TYPE) return 'pdf';
  return mimeType === 'image/bmp' || SIGNED_IMAGE_PATTERN.test(mimeType ?? '') ? 'image' : 'file';
}

/** `declaredTypes` are the sender's type and the extension's type, where known. */
function detectMimeType(header: Uint8Array, declaredTypes: readonly string[]): string | null {
  const [declaredType = null] = declaredTypes;
  const signatureTypes = filetypemime(header);
  const imageType = signatureTypes.find((type) => SIGNED_IMAGE_PATTERN.test(type));
  if (imageType)
    return imageType === 'image/heif' && declaredTypes.includes('image/heic') ? 'image/heic' : imageType;
  // Office documents, books and passes are zip files, which a declared type tells apart.
  if (signatureTypes.includes(ZIP_TYPE))
    return declaredTypes.find((type) => ZIP_BASED_TYPE_PATTERN.test(type)) ?? ZIP_TYPE;
  const pdfOffset = String.fromCharCode(...header).indexOf('%PDF-');
  const canBePdf = declaredType === null || declaredTypes.some((type) => getKind(type) !== 'file');
  return pdfOffset === 0 || (pdfOffset > 0 && canBePdf) ? PDF_TYPE : declaredType;
}

function chooseExtension(mimeType: string | null, namedExtension: string | null): string | null {
  const typeExtension = mimeType === null ? null : mime.getExtension(mimeType);
  if (namedExtension === null || typeExtension === null) return namedExtension ?? typeExtension;
  const namedType = mime.getType(namedExtension);
  // Digits after the last dot are a date or a version, as in "Minutes 12.03.2026".
  const isNameConsistent =
    getKind(mimeType) === 'file'
      ? getKind(namedType) === 'file' && /\D/.test(namedExtension)
      : namedType === mimeType;
  return isNameConsistent ? namedExtension : typeExtension;
}

export function detectFileType(header: Uint8Array, file: Pick<SharedFile, 'name' | 'mimeType'>): FileType {
  const namedExtension = getExtension(file.name?.trim() ?? '');
  const senderType = file.mimeType?.replace(/;.*/, '').trim().toLowerCase();
  const declaredTypes = [senderType, namedExtension && mime.getType(namedExtension)].flatMap((type) =>
    type && !GENERIC_TYPE_PATTERN.test(type) ? type : [],
  );
  const mimeType = detectMimeType(header, declaredTypes);
  if (mimeType === 'image/tiff' && RAW_EXTENSION_PATTERN.test(namedExtension ?? ''))
    return { kind: 'image', mimeType: declaredTypes[0] ?? mimeType, extension: namedExtension };
  return { kind: getKind(mimeType), mimeType, extension: chooseExtension(mimeType, namedExtension) };
}
