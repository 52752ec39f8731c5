import type { ReactElement } from 'react';

import { Badge, type BadgeTone } from '@/components/ui/Badge';
import type { StatusLabel } from '@/hooks/useOpenStatus';

export const STATUS_TONES: Record<StatusLabel['type'], BadgeTone | undefined> = {
  allDay: 'success',
  open: 'success',
  closingSoon: 'warning',
  closed: 'error',
  unknown: undefined,
};

interface StatusBadgeProps {
  status: StatusLabel;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactElement | null {
  const tone = STATUS_TONES[status.type];
  return tone ? <Badge label={status.text} tone={tone} /> : null;
}
