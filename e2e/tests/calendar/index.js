import { importTestFiles } from '@kwitek/backend/tests/helpers/importTestFiles.js';

await importTestFiles(import.meta.url);
