export function ResumeBar() {
  return null;
}
