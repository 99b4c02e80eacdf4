export function RecordedActivities() {
  return null;
}
