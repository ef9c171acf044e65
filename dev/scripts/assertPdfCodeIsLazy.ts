import { buildSync } from 'esbuild';

const ENTRY_PATH = 'index.js';
const WRITER_PATH = 'src/utils/export/pdf/writePdf.ts';
const PDF_MODULE_PATTERN = /^(pdf-lib|src\/utils\/export\/pdf)(\/|$)/;

/** Throws if a chain of static imports leads from the entry point to the PDF writer or pdf-lib. */
export function assertPdfCodeIsLazy(): void {
  const { metafile } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    packages: 'external',
    loader: { '.png': 'empty' },
    metafile: true,
    write: false,
  });
  if (!metafile.inputs[WRITER_PATH]) {
    throw new Error(`The import graph of ${ENTRY_PATH} does not include ${WRITER_PATH}.`);
  }

  // The iteration of a Set includes the values that are added during it.
  const startupPaths = new Set([ENTRY_PATH]);
  for (const importerPath of startupPaths) {
    for (const { path, kind } of metafile.inputs[importerPath]?.imports ?? []) {
      if (kind === 'dynamic-import') continue;
      if (PDF_MODULE_PATTERN.test(path)) {
        throw new Error(`${importerPath} imports ${path} statically. Use import().`);
      }
      startupPaths.add(path);
    }
  }
}
