// The captures that the overlay still has to show. Saving starts outside React, as soon as a share arrives.
import { create } from 'zustand';
import { type CaptureResult, captureShare } from '../core/capture/captureShare';
import type { Share } from '../core/models';
import { describeError } from '../utils/describeError';
import type { Runtime } from './useRuntime';

/** Long enough for the system to animate back to the source app before the app's own screens are drawn. */
const RETURN_TRANSITION_MS = 400;

export interface CaptureSession {
  id: number;
  /** "share" came from another app, to which the user returns. */
  origin: 'share' | 'app';
  outcome: { type: 'saving' } | ({ type: 'finished' } & CaptureResult) | { type: 'refused'; message: string };
}

interface CaptureState {
  /** Oldest first. The overlay shows the last. */
  sessions: readonly CaptureSession[];
  /** True while the source app is what the user should see behind the overlay. */
  isAppHidden: boolean;
}

export const useCaptures = create<CaptureState>(() => ({ sessions: [], isAppHidden: false }));

let lastSessionId = 0;

export const hasShareSession = (): boolean =>
  useCaptures.getState().sessions.some(({ origin }) => origin === 'share');

export function isFullySaved({ outcome }: CaptureSession): boolean {
  return outcome.type === 'finished' && outcome.items.length > 0 && outcome.failures.length === 0;
}

async function saveShare(
  runtime: Runtime | Promise<Runtime>,
  share: Share | Promise<Share>,
): Promise<CaptureResult> {
  const [{ context, jobRunner }, resolvedShare] = await Promise.all([runtime, share]);
  const resumeJobs = jobRunner.pauseJobs();
  // By the next task the overlay is mounted, and holds a pause of its own.
  return captureShare(context, resolvedShare).finally(() => setTimeout(resumeJobs));
}

export async function startCapture(
  runtime: Runtime | Promise<Runtime>,
  share: Share | Promise<Share>,
  origin: CaptureSession['origin'],
): Promise<void> {
  const id = ++lastSessionId;
  useCaptures.setState(({ sessions, isAppHidden }) => ({
    sessions: [...sessions, { id, origin, outcome: { type: 'saving' } }],
    isAppHidden: isAppHidden || origin === 'share',
  }));
  const outcome = await saveShare(runtime, share).then(
    (result): CaptureSession['outcome'] => ({ type: 'finished', ...result }),
    (error: unknown): CaptureSession['outcome'] => ({ type: 'refused', message: describeError(error) }),
  );
  useCaptures.setState(({ sessions }) => ({
    sessions: sessions.map((session) => (session.id === id ? { ...session, outcome } : session)),
  }));
}

/** An earlier capture that is still saving, or that has a failure to report, is shown next. */
export function dismissCapture(sessionId: number, returnToSourceApp?: () => void): void {
  const wasSharing = hasShareSession();
  useCaptures.setState(({ sessions }) => ({
    sessions: sessions.filter(
      (session) => session.id > sessionId || (session.id < sessionId && !isFullySaved(session)),
    ),
  }));
  if (!wasSharing || hasShareSession()) return;
  returnToSourceApp?.();
  setTimeout(() => useCaptures.setState({ isAppHidden: hasShareSession() }), RETURN_TRANSITION_MS);
}
