// Determines a file's kind from its signature, then its MIME type, then its extension.
import { filetypemime } from 'magic-bytes.js';
import mime from 'mime';
import { getExtension } from '../files/fileNames';
import type { SharedFile } from '../models';

export interface FileType {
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

function getKind(mimeType: string | null): FileType['kind'] {
  if (mimeType === PDF_TYPE) return 'pdf';
  return mimeType === 'image/bmp' || SIGNED_IMAGE_PATTERN.test(mimeType ?? '') ? 'image' : 'file';
}

function detectMimeType(header: Uint8Array, declaredType: string | null): string | null {
  const signatureTypes = filetypemime(header);
  const imageType = signatureTypes.find((type) => SIGNED_IMAGE_PATTERN.test(type));
  if (imageType)
    return imageType === 'image/heif' && declaredType === 'image/heic' ? declaredType : imageType;
  const isDeclaredAsOther = declaredType !== null && getKind(declaredType) === 'file';
  // Office documents, books and passes are zip files, which the declared type tells apart.
  if (signatureTypes.includes(ZIP_TYPE)) return isDeclaredAsOther ? declaredType : ZIP_TYPE;
  const pdfOffset = String.fromCharCode(...header).indexOf('%PDF-');
  return pdfOffset === 0 || (pdfOffset > 0 && !isDeclaredAsOther) ? PDF_TYPE : declaredType;
}

export function detectFileType(header: Uint8Array, file: Pick<SharedFile, 'name' | 'mimeType'>): FileType {
  const namedExtension = getExtension(file.name?.trim() ?? '');
  const namedType = namedExtension === null ? null : mime.getType(namedExtension);
  const senderType = file.mimeType?.replace(/;.*/, '').trim().toLowerCase();
  const declaredType = senderType && !GENERIC_TYPE_PATTERN.test(senderType) ? senderType : namedType;
  const mimeType = detectMimeType(header, declaredType);
  const kind = getKind(mimeType);
  const isNameConsistent = kind === 'file' ? getKind(namedType) === 'file' : namedType === mimeType;
  const typeExtension = mimeType === null ? null : mime.getExtension(mimeType);
  return { kind, mimeType, extension: (isNameConsistent ? namedExtension : null) ?? typeExtension };
}
