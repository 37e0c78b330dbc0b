export function createBillingFakes() {
  return {};
}
