import {
  openDialer,
  openDirections,
  openInAppBrowser,
  openWhatsApp,
} from '@/services/external-apps';
import { showDialog } from '@/stores/dialog-store';
import type { Branch, Place } from '@/types/catalog';
import { formatPhone } from '@/utils/format-place';
import { bindNumbersToUnits, getPlainName, isolateLeftToRight } from '@/utils/localized-text';
import type { BranchAction, LinkAction } from '@/utils/place-actions';

import { useLocalization } from './useLocalization';

interface ExternalActions {
  runBranchAction: (action: BranchAction, place: Place, branch: Branch) => void;
  /** If the link fails, the dialog offers `phone`. */
  openLink: (action: LinkAction, url: string, phone: string | undefined) => void;
}

/** Keeps the number on one line and in order, inside a sentence of either direction. */
function formatInlinePhone(phone: string): string {
  return isolateLeftToRight(bindNumbersToUnits(formatPhone(phone)));
}

/** Opens other apps without waiting for them, and explains a failure in a dialog. */
export function useExternalActions(): ExternalActions {
  const { t, language } = useLocalization();

  function callPhone(phone: string): void {
    openDialer(phone).catch(() =>
      showDialog({
        title: t('actions.failures.call'),
        body: t('actions.numberIs', { phone: formatInlinePhone(phone) }),
      }),
    );
  }

  function showFailure(action: LinkAction | 'directions' | 'whatsapp', phone?: string): void {
    const title = t(`actions.failures.${action}`);
    if (!phone) return showDialog({ title, body: t('actions.noApp') });
    showDialog({
      title,
      body: t('actions.callInstead', { phone: formatInlinePhone(phone) }),
      action: { label: t('actions.call'), onPress: () => callPhone(phone) },
    });
  }

  return {
    runBranchAction(action, place, branch) {
      const { phone, whatsapp } = branch;
      if (action === 'directions') {
        openDirections(branch, getPlainName(place, language)).catch(() =>
          showFailure(action, phone),
        );
      } else if (action === 'whatsapp') {
        if (whatsapp) openWhatsApp(whatsapp).catch(() => showFailure(action, phone ?? whatsapp));
      } else if (phone) {
        callPhone(phone);
      }
    },

    openLink(action, url, phone) {
      openInAppBrowser(url).catch(() => showFailure(action, phone));
    },
  };
}
