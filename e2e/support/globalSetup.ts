// Builds the app and serves it for the whole test run.
import { buildApp, serveApp } from '../../dev/server/productionBuild';

export default async function startAppServer() {
  await buildApp();
  const server = await serveApp();
  process.env.TAGNOOK_URL = server.url;
  return server.close;
}
