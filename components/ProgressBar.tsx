// A thin bar for determinate progress.
import type { ReactElement } from 'react';
import { Column } from './Stack';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <Column
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={4}
      borderRadius={2}
      overflow="hidden"
      backgroundColor="$chip"
    >
      <Column height={4} width={`${percent}%`} backgroundColor="$accent" />
    </Column>
  );
}
