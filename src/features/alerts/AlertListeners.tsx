export function AlertListeners() {
  return null;
}
