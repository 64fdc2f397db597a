// Draws sheets above the navigator, and keeps everything beneath the top one inert.
import { type PropsWithChildren, type ReactElement, type ReactNode, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import { ABSOLUTE_FILL, FLEX_FILL } from '../constants/layout';
import { DoubleTapGuard } from './DoubleTapGuard';
import { InertView } from './InertView';

const useLayers = create<{ layers: ReadonlyMap<string, ReactNode> }>(() => ({ layers: new Map() }));

export function Portal({ children }: PropsWithChildren): null {
  const id = useId();
  useLayoutEffect(() => {
    useLayers.setState(({ layers }) => ({ layers: new Map(layers).set(id, children) }));
  }, [id, children]);
  useLayoutEffect(
    () => () =>
      useLayers.setState(({ layers }) => ({
        layers: new Map([...layers].filter(([layerId]) => layerId !== id)),
      })),
    [id],
  );
  return null;
}

export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const { layers } = useLayers();
  return (
    <>
      <InertView isInert={layers.size > 0} style={FLEX_FILL}>
        {children}
      </InertView>
      {[...layers].map(([id, content], index) => (
        <InertView key={id} isInert={index < layers.size - 1} style={ABSOLUTE_FILL}>
          {content}
        </InertView>
      ))}
      <DoubleTapGuard key={layers.size} />
    </>
  );
}
