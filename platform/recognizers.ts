// Text and barcodes in an upright, opaque image: ML Kit on Android, Vision on iOS.
import BarcodeScanning, { BarcodeFormat as MlKitFormat } from '@react-native-ml-kit/barcode-scanning';
import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type { Barcode, BarcodeFormat } from '../core/models';
import type { ImageService } from '../core/services';
import { DeviceSupport, type VisionBarcode } from '../modules/device-support';

export type Recognizer = Pick<ImageService, 'recognizeText' | 'decodeBarcodes'>;

/** ML Kit reads one script per call. Each of these models also reads Latin. */
const SCRIPTS_BY_LANGUAGE: Record<string, TextRecognitionScript> = {
  zh: TextRecognitionScript.CHINESE,
  ja: TextRecognitionScript.JAPANESE,
  ko: TextRecognitionScript.KOREAN,
  hi: TextRecognitionScript.DEVANAGARI,
  mr: TextRecognitionScript.DEVANAGARI,
  ne: TextRecognitionScript.DEVANAGARI,
};

const ML_KIT_FORMATS: Partial<Record<MlKitFormat, BarcodeFormat>> = {
  [MlKitFormat.QR_CODE]: 'qr',
  [MlKitFormat.AZTEC]: 'aztec',
  [MlKitFormat.PDF417]: 'pdf417',
  [MlKitFormat.DATA_MATRIX]: 'data_matrix',
  [MlKitFormat.EAN_13]: 'ean13',
  [MlKitFormat.EAN_8]: 'ean8',
  [MlKitFormat.UPC_A]: 'upc_a',
  [MlKitFormat.UPC_E]: 'upc_e',
  [MlKitFormat.CODE_128]: 'code128',
  [MlKitFormat.CODE_39]: 'code39',
  [MlKitFormat.CODE_93]: 'code93',
  [MlKitFormat.ITF]: 'itf',
  [MlKitFormat.CODABAR]: 'codabar',
};

/** The checksum and full-ASCII variants are absent: their payload is not the symbol's literal content. */
const VISION_FORMATS: Record<string, BarcodeFormat> = {
  VNBarcodeSymbologyQR: 'qr',
  VNBarcodeSymbologyAztec: 'aztec',
  VNBarcodeSymbologyPDF417: 'pdf417',
  VNBarcodeSymbologyDataMatrix: 'data_matrix',
  VNBarcodeSymbologyEAN13: 'ean13',
  VNBarcodeSymbologyEAN8: 'ean8',
  VNBarcodeSymbologyUPCE: 'upc_e',
  VNBarcodeSymbologyCode128: 'code128',
  VNBarcodeSymbologyCode39: 'code39',
  VNBarcodeSymbologyCode93: 'code93',
  VNBarcodeSymbologyI2of5: 'itf',
  VNBarcodeSymbologyITF14: 'itf',
  VNBarcodeSymbologyCodabar: 'codabar',
};

// Neither engine reports a symbol's bytes or charset, so only ASCII text is known to be complete.
const LOSSLESS_PAYLOAD_PATTERN = /^[\t\n\r -~]+$/;
// ML Kit starts a GS1-128 payload with this symbology identifier.
const GS1_PREFIX_PATTERN = /^\]C1/;

function createBarcode(format: BarcodeFormat | undefined, payload: string, isGs1: boolean): Barcode {
  return { format: format ?? 'other', payload, isLossless: !isGs1 && LOSSLESS_PAYLOAD_PATTERN.test(payload) };
}

function convertVisionBarcode({ symbology, payload, isGs1 }: VisionBarcode): Barcode {
  const format = VISION_FORMATS[symbology];
  // Vision reports UPC-A as the identical EAN-13 symbol, with a leading zero.
  if (format === 'ean13' && payload.startsWith('0')) return createBarcode('upc_a', payload.slice(1), false);
  // A retail symbol is a GS1 carrier, but holds nothing besides its digits.
  return createBarcode(format, payload, isGs1 && !['ean13', 'ean8', 'upc_e'].includes(format ?? ''));
}

/** `locale` is a BCP 47 tag. */
export function createMlKitRecognizer(locale: string): Recognizer {
  const script = SCRIPTS_BY_LANGUAGE[locale.replace(/-.*/, '')] ?? TextRecognitionScript.LATIN;
  return {
    recognizeText: async (imageUri) => (await TextRecognition.recognize(imageUri, script)).text,
    decodeBarcodes: async (imageUri) =>
      (await BarcodeScanning.scan(imageUri)).map(({ format, value }) => {
        // Despite its declared type, `value` is null for binary content.
        const payload = (value as string | null) ?? '';
        return createBarcode(
          ML_KIT_FORMATS[format],
          payload.replace(GS1_PREFIX_PATTERN, ''),
          GS1_PREFIX_PATTERN.test(payload),
        );
      }),
  };
}

export function createVisionRecognizer(): Recognizer {
  return {
    recognizeText: (imageUri) => DeviceSupport.recognizeText(imageUri),
    decodeBarcodes: async (imageUri) =>
      (await DeviceSupport.detectBarcodes(imageUri)).map(convertVisionBarcode),
  };
}
