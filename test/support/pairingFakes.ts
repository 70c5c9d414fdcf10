export function createFakePairingServices() {
  return {};
}
