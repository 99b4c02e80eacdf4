export function FatigueNotice() {
  return null;
}
