// The app's screens with the capture overlay above them. A cold share loads no screen until its overlay is gone;
// a share into the running app hides the screens but keeps them mounted.
import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { InertView } from '../components/InertView';
import { createQueryClient, subscribeQueriesToEvents } from '../hooks/queryClient';
import { type CaptureSession, useCaptures } from '../hooks/useCaptures';
import { type Runtime, RuntimeContext } from '../hooks/useRuntime';
import { CaptureOverlay } from '../views/capture/CaptureOverlay';

/** Rendering "Saving…" occupies the thread on which the save runs. */
const SAVING_DELAY_MS = 300;

/** Not React.lazy, which holds content back for 300 ms after it has shown a fallback. */
function useMainApp(shouldLoad: boolean): ReactElement | null {
  const [result, setResult] = useState<{ element: ReactElement } | { error: unknown } | null>(null);
  useEffect(() => {
    if (!shouldLoad || result !== null) return;
    import('./MainApp').then(
      ({ MainApp }: { MainApp: ComponentType }) => setResult({ element: <MainApp /> }),
      (error: unknown) => setResult({ error }),
    );
  }, [shouldLoad, result]);
  if (result && 'error' in result) throw result.error;
  return result?.element ?? null;
}

/** The session whose overlay is due: a save that ends within SAVING_DELAY_MS shows only its outcome. */
function useVisibleSession(session: CaptureSession | undefined): CaptureSession | undefined {
  const [slowSessionId, setSlowSessionId] = useState<number>();
  const savingSessionId = session?.outcome.type === 'saving' ? session.id : undefined;
  useEffect(() => {
    if (savingSessionId === undefined) return;
    const timer = setTimeout(() => setSlowSessionId(savingSessionId), SAVING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [savingSessionId]);
  return savingSessionId === undefined || savingSessionId === slowSessionId ? session : undefined;
}

export function AppLayers({ runtime }: { runtime: Runtime }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => subscribeQueriesToEvents(queryClient, runtime.context.events), [queryClient, runtime]);
  const { sessions, isAppHidden } = useCaptures();
  const session = useVisibleSession(sessions.at(-1));
  const mainApp = useMainApp(!isAppHidden);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <InertView
          isInert={isAppHidden || sessions.length > 0}
          style={{ flex: 1, opacity: isAppHidden ? 0 : 1 }}
        >
          {mainApp}
        </InertView>
        {session && <CaptureOverlay key={session.id} session={session} />}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
