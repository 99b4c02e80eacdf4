export async function startVendorStandIns(_publicUrl: string) {
  return { environment: {}, stop: async () => {} };
}
