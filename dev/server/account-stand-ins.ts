export async function startAccountStandIns(_publicUrl: string) {
  return { environment: { SMTP_URL: 'smtp://127.0.0.1:1' }, ports: {}, stop: async () => {} };
}
