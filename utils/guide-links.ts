const APP_SCHEME = 'zwara';
const HOME_PATH = '/';
/** Captures the scheme, the host without its port, and the path. */
const URL_PARTS = /^([a-z][a-z\d+.-]*):(?:\/\/([^/?#]*?)(?::\d+)?(?=[/?#]|$))?([^?#]*)/i;
const PLACE_PATH = /^\/*(?:(?:ar|en)\/)?place\/([^/]+)\/*$/;

export function getPlacePath(slug: string): string {
  return `/place/${encodeURIComponent(slug)}`;
}

/** Without a `guideHost`, the link uses the app's scheme. */
export function buildPlaceLink(slug: string, guideHost: string | undefined): string {
  const origin = guideHost ? `https://${guideHost}` : `${APP_SCHEME}:/`;
  return origin + getPlacePath(slug);
}

function decodeSlug(encodedSlug: string): string {
  try {
    return decodeURIComponent(encodedSlug);
  } catch {
    // A malformed escape matches no place, which the place screen reports.
    return encodedSlug;
  }
}

function resolvePath(path: string): string {
  const encodedSlug = PLACE_PATH.exec(path)?.[1];
  return encodedSlug ? getPlacePath(decodeSlug(encodedSlug)) : HOME_PATH;
}

/** The route for a link from outside the app. Anything but a place link opens Home. */
export function resolveIncomingLink(url: string, guideHost: string | undefined): string {
  const [, scheme = '', host = '', path = ''] = URL_PARTS.exec(url) ?? [];
  switch (scheme.toLowerCase()) {
    case APP_SCHEME:
      return resolvePath(host + path);
    case 'http':
    case 'https':
      return host.toLowerCase() === guideHost?.toLowerCase() ? resolvePath(path) : HOME_PATH;
    default:
      // A bare path, or Expo Go's own scheme, which the router reads itself.
      return url;
  }
}
