import { importTestFiles } from '../helpers/importTestFiles.js';

await importTestFiles(import.meta.url);
