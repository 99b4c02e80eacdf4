import path from 'node:path';
import { movementSchema, type Movement } from '@muster/core/catalogue/movement';
import { movements } from '@muster/db/schema/catalogue';
import { z } from 'zod';
import { listContentFiles, readContentFile } from '../content/content-file';
import type { ContentSection } from '../content/content-section';
import { replaceContent } from '../content/content-table';

const movementFileSchema = z.strictObject({
  ...movementSchema.pick({ id: true, name: true, kind: true, cues: true }).shape,
  isMaxTracked: z.boolean().default(false),
});

export async function readMovements(directory: string): Promise<ContentSection<Movement>> {
  const files = await listContentFiles(
    path.join(directory, 'movements'),
    /movement\.(ya?ml|json)$/,
  );
  const items: Movement[] = [];
  for (const file of files) {
    const movement = await readContentFile(file, movementFileSchema);
    items.push({ ...movement, videoUrl: null, posterUrl: null, isAnimated: false });
  }
  return { items, save: (tx) => replaceContent(tx, movements, items) };
}
