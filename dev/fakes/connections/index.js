export function createConnectionsFakes() {
  return {};
}
