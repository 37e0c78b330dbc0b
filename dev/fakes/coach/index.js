export function createCoachFakes() {
  return {};
}
