export function MaxesSection() {
  return null;
}
