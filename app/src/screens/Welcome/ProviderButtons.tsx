export function ProviderButtons(): null {
  return null;
}
