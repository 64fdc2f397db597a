// What showing a barcode to a scanner needs: the redrawn symbol and a bright display.
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { BarcodeDrawing } from '../core/barcodes/drawBarcode';
import type { Barcode } from '../core/models';
import { useAppStateListener } from './useAppStateListener';
import { useRuntime } from './useRuntime';

/** Undefined while drawing; null when the code cannot be redrawn exactly. The encoder loads on first use. */
export function useBarcodeDrawing(barcode: Barcode): BarcodeDrawing | null | undefined {
  const { data, isError } = useQuery({
    queryKey: ['barcodeDrawing', barcode],
    queryFn: async () => (await import('../core/barcodes/drawBarcode')).drawBarcode(barcode),
  });
  return isError ? null : data;
}

/** Full brightness while the component is mounted and the app is in front. */
export function useFullBrightness(): void {
  const { hardware } = useRuntime().services;
  // The code still scans at the user's own brightness, so a refusal is not reported.
  const setBrightness = useCallback(
    (isFull: boolean): void => void hardware.setFullBrightness(isFull).catch(() => undefined),
    [hardware],
  );
  useAppStateListener((state) => setBrightness(state === 'active'));
  useEffect(() => {
    setBrightness(true);
    return () => setBrightness(false);
  }, [setBrightness]);
}
