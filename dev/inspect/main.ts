// Usage: npm run -s inspect -- KIND FILE...
// Prints what the app computes for each file, as one JSON line per file.
import {AppError} from '../../domain/errors/AppError';

type InspectFile = (filePath: string) => Promise<unknown>;

// Loaded on demand, so that one kind does not pay for another's libraries.
const INSPECTOR_LOADERS: Record<string, () => Promise<InspectFile>> = {
  tax: async () => (await import('./inspectTax')).inspectTax,
  invoice: async () => (await import('./inspectInvoice')).inspectInvoice,
  receipt: async () => (await import('./inspectReceipt')).inspectReceipt,
  import: async () => (await import('./inspectImport')).inspectImport,
};

function describeError(error: unknown) {
  return {error: error instanceof AppError ? `${error.code}: ${error.message}` : String(error)};
}

async function inspectFiles([kind = '', ...filePaths]: string[]) {
  const loadInspector = INSPECTOR_LOADERS[kind];
  if (!loadInspector || filePaths.length === 0) {
    console.error(
      `Usage: npm run -s inspect -- ${Object.keys(INSPECTOR_LOADERS).join('|')} FILE...`,
    );
    process.exit(2);
  }
  const inspectFile = await loadInspector();
  for (const filePath of filePaths) {
    console.log(JSON.stringify(await inspectFile(filePath).catch(describeError)));
  }
}

void inspectFiles(process.argv.slice(2));
