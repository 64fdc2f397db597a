// Reads web URLs. Expo installs a standard URL class on Hermes.

const TRACKING_PARAMETER_PATTERN =
  /^(utm_\w+|fbclid|gclid|gclsrc|dclid|gbraid|wbraid|msclkid|yclid|twclid|ttclid|igsh|igshid|mc_[ce]id|mkt_tok|_hsenc|_hsmi|_ga|_gl|srsltid|ref_src)(=|$)/i;
// These names identify the sender on these hosts, and can select content elsewhere.
const SHARE_PARAMETERS = [
  { hostPattern: /(^|\.)(youtube\.com|youtu\.be|spotify\.com)$/, parameterPattern: /^(si|feature)=/ },
  { hostPattern: /(^|\.)(x|twitter)\.com$/, parameterPattern: /^[st]=/ },
  { hostPattern: /(^|\.)reddit\.com$/, parameterPattern: /^share_id=/ },
];

/** Null unless `text` is one http: or https: URL. */
export function parseWebUrl(text: string): URL | null {
  if (!/^https?:\/\/\S/i.test(text)) return null;
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function getDomain(url: string): string {
  return parseWebUrl(url)?.hostname.replace(/^www\./, '') ?? url;
}

/** Equal for URLs that differ only in tracking parameters and a trailing slash. */
export function getCanonicalUrl(text: string): string {
  const url = parseWebUrl(text);
  if (!url) return text;
  const shareParameters = SHARE_PARAMETERS.find(({ hostPattern }) => hostPattern.test(url.hostname));
  const parameters = url.search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER_PATTERN.test(parameter))
    .filter((parameter) => !shareParameters?.parameterPattern.test(parameter));
  return `${url.origin}${url.pathname.replace(/\/$/, '')}/?${parameters.join('&')}${url.hash}`;
}
