// `npm run dev`: serves the browser entry and opens it. Further arguments, such as --port, go to Expo.
import which from 'which';
import { runExpo } from './runExpo';

/** Expo exits when it cannot open a browser, as on a Linux machine without a desktop. */
function canOpenBrowser(): boolean {
  const { env, platform } = process;
  if (env.BROWSER || env.WSL_DISTRO_NAME || ['darwin', 'win32'].includes(platform)) return true;
  return Boolean((env.DISPLAY || env.WAYLAND_DISPLAY) && which.sync('xdg-open', { nothrow: true }));
}

void runExpo(
  ['start', '--web', '--localhost', ...process.argv.slice(2)],
  canOpenBrowser() ? {} : { BROWSER: 'none' },
);
