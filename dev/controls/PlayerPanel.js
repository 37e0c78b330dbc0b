export function PlayerPanel() {
  return null;
}
