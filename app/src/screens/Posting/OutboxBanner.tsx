export function OutboxBanner(): null {
  return null;
}
