// Recognizes what a site serves instead of the saved page: bot challenges, consent walls and sign-in forms.
import type { PageResponse } from './fetchPage';

// Each must be the whole title, so that an article about one of these keeps its own.
const INTERSTITIAL_TITLES = [
  'just a moment',
  'one moment,? please',
  'please wait',
  '(attention required!?|please wait\\.*) \\| cloudflare',
  'checking your browser( before accessing .*| - recaptcha)?',
  'access denied( \\| .* used cloudflare to restrict access)?',
  'access to this page has been denied',
  'request rejected',
  '403 forbidden',
  'pardon our interruption',
  'ddos-guard',
  'client challenge',
  'challenge validation',
  '(vercel )?security check(point| required)?',
  '(human|bot|browser) verification',
  '(radware (bot manager )?|shieldsquare )?captcha( page)?',
  'robot (check|or human|challenge screen)',
  '(bloomberg - )?are you (a )?(robot|human)',
  '(please )?verify(ing)? (that )?you are (a )?human',
  'making sure you.re not a bot',
  '(reddit - )?(please wait for verification|prove your humanity)',
  'sucuri website firewall.*',
  '(you are being )?redirect(ing|ed)',
  'before you continue( to (google|youtube).*)?',
];
const INTERSTITIAL_TITLE_PATTERN = new RegExp(`^(${INTERSTITIAL_TITLES.join('|')})[\\s.…!?]*$`, 'i');
// These identify a challenge in any language. A page that only quotes them has its angle brackets escaped.
const CHALLENGE_SCRIPT_PATTERN =
  /<script[^<>]*>[^<]{0,40}window\._cf_chl_opt\s*=|<(script|iframe)[^<>]*(captcha-delivery\.com\/|_Incapsula_Resource\?(CWUDNSAI|SWUDNSAI))/;
const INTERSTITIAL_URL_PATTERN =
  /^https?:\/\/(consent\.|[^?#]*\/(log-?in|sign[-_]?in|servicelogin|authwall|sorry)(\.\w+)?([/?#]|$))/i;

export function isInterstitialResponse({ headers, url }: PageResponse, linkUrl: string): boolean {
  if (headers['cf-mitigated'] || headers['x-amzn-waf-action']) return true;
  return INTERSTITIAL_URL_PATTERN.test(url) && !INTERSTITIAL_URL_PATTERN.test(linkUrl);
}

export function isInterstitialDocument(title: string, html: string): boolean {
  return INTERSTITIAL_TITLE_PATTERN.test(title) || CHALLENGE_SCRIPT_PATTERN.test(html);
}
