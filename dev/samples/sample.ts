// The description of one share in the sample library.
import type { Dayjs } from 'dayjs';

/** SVG markup, which is rasterized to the format of the file name, or the file's bytes. */
export type FileContent = string | Uint8Array;

export interface Sample {
  ageDays: number;
  sourceApp: string;
  text?: string;
  /** By file name. `date` is the time of the share. */
  files?: Record<string, (date: Dayjs) => Promise<FileContent>>;
  /** Replaces the title of the item, or of the bundle. */
  title?: string;
  note?: string;
  tags?: string[];
}
