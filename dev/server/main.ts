import { startDevelopmentServer } from './previewServer';

const DEFAULT_PORT = 5173;

startDevelopmentServer(Number(process.env.PORT || DEFAULT_PORT)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
