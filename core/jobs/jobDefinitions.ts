// The job types. Handlers load on first use, so that a cold share evaluates no parser.
import type { JobHandler, JobType } from './jobHandler';

export interface JobDefinition {
  type: JobType;
  requiresNetwork: boolean;
  /** The job waits while its item has a job of one of these types. */
  prerequisiteTypes: JobType[];
  loadHandler(): Promise<JobHandler>;
}

/** Each type runs one job at a time, beside the other types, so an OCR backlog delays no thumbnail or title. */
export const JOB_DEFINITIONS: readonly JobDefinition[] = [
  {
    type: 'thumbnail',
    requiresNetwork: false,
    prerequisiteTypes: [],
    loadHandler: async () => (await import('../extraction/thumbnailJob')).thumbnailJob,
  },
  {
    type: 'duplicate',
    requiresNetwork: false,
    prerequisiteTypes: [],
    loadHandler: async () => (await import('../items/duplicateJob')).duplicateJob,
  },
  {
    type: 'extract',
    requiresNetwork: false,
    // The thumbnail job renders a PDF's first page, which extraction reads.
    prerequisiteTypes: ['thumbnail'],
    loadHandler: async () => (await import('../extraction/extractJob')).extractJob,
  },
  {
    type: 'page',
    requiresNetwork: true,
    prerequisiteTypes: [],
    loadHandler: async () => (await import('../extraction/pageJob')).pageJob,
  },
  {
    type: 'suggest',
    requiresNetwork: true,
    prerequisiteTypes: ['extract', 'page'],
    loadHandler: async () => (await import('../ai/suggestJob')).suggestJob,
  },
];
