export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The product's numbers, for forms, server rules and messages alike. */
export const LIMITS = {
  displayName: { min: 2, max: 30 },
  title: { min: 3, max: 60 },
  description: { min: 0, max: 1000 },
  wantsInExchange: { min: 1, max: 200 },
  message: { min: 1, max: 2000 },
  ratingComment: { min: 0, max: 300 },
  keywords: { min: 0, max: 200 },
  radiusKm: { min: 1, max: 50, default: 5 },
  lendDays: { min: 1, max: 90 },
  photosPerPost: 6,
  photoBytes: 25 * 1024 * 1024,
  photoPixels: 110_000_000,
  heicPixels: 50_000_000,
  photoEdgePx: 1600,
  clearOutPhotos: 25,
  activePosts: 20,
  offersPerPost: 3,
  previewedOffers: 10,
  alerts: 10,
  alertPushesPerDay: 10,
  conversationStartsPerDay: 30,
  reportsToHide: 3,
  pageSize: 30,
  postLifeDays: 30,
  expiryWarningDays: 3,
  daysAfterReturn: 7,
  ratingEditDays: 7,
  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  codeResendSeconds: 30,
  requestTimeoutMs: 15_000,
} as const;
