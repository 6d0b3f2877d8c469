import { startPreview } from '../../../dev/preview/server/startPreview';

export default async function globalSetup() {
  const { url, stop } = await startPreview();
  process.env.PREVIEW_URL = url;
  return stop;
}
