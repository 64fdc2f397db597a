// Loads the modules that dev/server/buildVendorFiles.ts builds.
import { type Remote, wrap } from 'comlink';

interface VendorModules {
  pdfRenderer: typeof import('../workers/pdfRenderer');
  createSampleSeeds: typeof import('../samples/createSampleSeeds');
}

export function startWorker<Api>(name: 'imageWorker'): Remote<Api> {
  return wrap<Api>(new Worker(`/vendor/${name}.js`, { type: 'module' }));
}

export function importVendorModule<Name extends keyof VendorModules>(
  name: Name,
): Promise<VendorModules[Name]> {
  return import(/* @metro-ignore */ `/vendor/${name}.js`);
}
