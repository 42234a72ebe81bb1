import type { ReactElement } from 'react';

import type { LinkStatus } from '@domain/link/linkStatus';

import { BOARD_COLOURS } from '../theme/palette';
import { Icon, type IconName } from './Icon';

/** Each status has its own shape as well as its colour. */
const STATUS_ICONS: Record<LinkStatus, { name: IconName; colour: string }> = {
  waiting: { name: 'circle-outline', colour: BOARD_COLOURS.reconnecting },
  verifying: { name: 'dots-horizontal-circle', colour: BOARD_COLOURS.reconnecting },
  connected: { name: 'circle', colour: BOARD_COLOURS.connected },
  reconnecting: { name: 'sync-circle', colour: BOARD_COLOURS.reconnecting },
  lost: { name: 'close-octagon', colour: BOARD_COLOURS.lost },
};

export function LinkStatusIcon({
  status,
  size,
}: {
  status: LinkStatus;
  size: number;
}): ReactElement {
  return <Icon size={size} {...STATUS_ICONS[status]} />;
}
