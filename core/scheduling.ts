// Keeps long loops from blocking input on the JavaScript thread.

const TIME_SLICE_MS = 12;

/** Returns a function to await in a loop. It yields to the event loop once the time slice is spent. */
export function createYieldPoint(): () => Promise<void> {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
  };
}
