export function DeviceBanner() {
  return null;
}
