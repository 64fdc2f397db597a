/** A share stored as JSON under this sessionStorage key is delivered at the next start. */
export const LAUNCH_SHARE_KEY = 'launchShare';
