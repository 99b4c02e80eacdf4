import path from 'node:path';
import { programSchema, type Program } from '@muster/core/catalogue/program';
import { programs } from '@muster/db/schema/catalogue';
import { listContentFiles, readContentFile } from '../content/content-file';
import type { ContentSection } from '../content/content-section';
import { replaceContent } from '../content/content-table';

export async function readPrograms(directory: string): Promise<ContentSection<Program>> {
  const files = await listContentFiles(path.join(directory, 'programs'), /\.(ya?ml|json)$/);
  const items = await Promise.all(files.map((file) => readContentFile(file, programSchema)));
  return { items, save: (tx) => replaceContent(tx, programs, items) };
}
