import { getGuideHost } from '@/constants/config';
import { waitForNavigator } from '@/stores/navigator-store';
import { consumeIgnoreInitialLinkFlag } from '@/stores/reload-store';
import { resolveIncomingLink } from '@/utils/guide-links';

interface SystemLink {
  path: string;
  initial: boolean;
}

/** The router calls this at every launch too, and does not catch its exceptions. */
export async function redirectSystemPath({ path, initial }: SystemLink): Promise<string> {
  try {
    if (initial && (await consumeIgnoreInitialLinkFlag())) return '/';
    if (!initial) await waitForNavigator();
    return resolveIncomingLink(path, getGuideHost());
  } catch {
    return '/';
  }
}
