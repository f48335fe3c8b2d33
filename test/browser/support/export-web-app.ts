import { execSync } from 'node:child_process';

/** Builds the production web export that all browser tests share. */
export default function exportWebApp() {
  if (process.env.REUSE_WEB_EXPORT) return;
  // Without EXPO_PUBLIC_API_URL, the export calls the origin that serves it.
  const { EXPO_PUBLIC_API_URL, ...environment } = process.env;
  execSync('npm run build', { env: { ...environment, EXPO_OFFLINE: '1' } });
}
