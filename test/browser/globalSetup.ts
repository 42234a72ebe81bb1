import { startProductionServer } from '../../dev/server/previewServer';

export default async function startPreview() {
  const server = await startProductionServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
