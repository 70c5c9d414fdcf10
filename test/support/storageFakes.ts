export async function createFakeStorageServices() {
  return {};
}
