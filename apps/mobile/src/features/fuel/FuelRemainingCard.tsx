export function FuelRemainingCard() {
  return null;
}
