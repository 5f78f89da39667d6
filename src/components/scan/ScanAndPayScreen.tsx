export function ScanAndPayScreen() {
  return null;
}
