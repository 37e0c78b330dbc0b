export function createPlayerFakes() {
  return {};
}
