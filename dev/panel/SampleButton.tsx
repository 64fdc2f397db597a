// Loads the sample library into the running app.
import { type ReactElement, useState } from 'react';

const STATUS_LABELS = {
  idle: 'Load sample library',
  loading: 'Loading samples…',
  skipped: 'Already loaded',
  failed: 'Loading failed. Retry',
};

export function SampleButton(): ReactElement {
  const [status, setStatus] = useState<keyof typeof STATUS_LABELS>('idle');

  async function loadSamples(): Promise<void> {
    setStatus('loading');
    try {
      setStatus((await window.tagnook.loadSampleLibrary()) ? 'idle' : 'skipped');
    } catch (error) {
      console.error(error);
      setStatus('failed');
    }
  }

  return (
    <button
      disabled={status === 'loading'}
      onClick={loadSamples}
      onBlur={() => status === 'skipped' && setStatus('idle')}
    >
      {STATUS_LABELS[status]}
    </button>
  );
}
