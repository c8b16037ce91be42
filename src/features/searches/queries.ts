export function useTotalNewCount(): number {
  return 0;
}
