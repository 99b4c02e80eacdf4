export function StepBackOffer() {
  return null;
}
