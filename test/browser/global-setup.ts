import { exportApp } from '../support/expo';

export default async function exportDevApp() {
  if (!process.env.SKIP_WEB_EXPORT) await exportApp('dev', 'web');
}
