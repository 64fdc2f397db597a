// Generates the files of the sample library, and dates each share relative to now.
import dayjs from 'dayjs';
import type { ItemStatus } from '../../core/models';
import { createCanvasContext } from '../browser/canvas';
import { createSharedFile } from '../browser/sharedFile';
import type { Seed } from '../browser/seedItems';
import { HOUSEHOLD_SAMPLES } from './household';
import { QUEUED_SAMPLES } from './queue';
import type { FileContent, Sample } from './sample';
import { SHOPPING_SAMPLES } from './shopping';
import { TRAVEL_SAMPLES } from './travel';

async function renderFile(name: string, content: FileContent): Promise<File> {
  if (typeof content !== 'string') return new File([new Uint8Array(content)], name);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(content)}`;
  await image.decode();
  const context = createCanvasContext(image.width, image.height);
  context.drawImage(image, 0, 0);
  const type = name.endsWith('.jpg') ? 'image/jpeg' : 'image/png';
  return new File([await context.canvas.convertToBlob({ type, quality: 0.9 })], name, { type });
}

async function createSeed({ ageDays, files = {}, ...sample }: Sample, status: ItemStatus): Promise<Seed> {
  const date = dayjs().subtract(Math.round(ageDays * 24 * 60), 'minute');
  const renderedFiles = await Promise.all(
    Object.entries(files).map(async ([name, createContent]) => renderFile(name, await createContent(date))),
  );
  return { ...sample, status, createdAt: date.valueOf(), files: renderedFiles.map(createSharedFile) };
}

/** Oldest first. */
export function createSampleSeeds(): Promise<Seed[]> {
  return Promise.all(
    [...TRAVEL_SAMPLES, ...SHOPPING_SAMPLES, ...HOUSEHOLD_SAMPLES, ...QUEUED_SAMPLES]
      .sort((first, second) => second.ageDays - first.ageDays)
      .map((sample) => createSeed(sample, QUEUED_SAMPLES.includes(sample) ? 'queued' : 'library')),
  );
}
