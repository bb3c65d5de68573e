import { buildWebPages } from './buildWebPages';

await buildWebPages();
