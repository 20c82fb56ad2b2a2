import type { RouteTable } from './route';

export const NOTIFICATION_KINDS = [
  'alert',
  'chat',
  'expiring',
  'parked',
  'reservedForYou',
  'reservationEnded',
  'pickupSoon',
  'pickupCheck',
  'rate',
  'rated',
  'groupRequest',
  'groupApproved',
  'groupDeclined',
  'groupRemoved',
  'groupAdmin',
  'groupPost',
  'postHidden',
  'postRestored',
  'placeApproved',
  'placeRejected',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationRoutes = {} as const satisfies RouteTable;
