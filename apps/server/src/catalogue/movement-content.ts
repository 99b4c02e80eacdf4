import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { movementSchema, type Movement } from '@muster/core/catalogue/movement';
import { ANIMATED_VIDEO_TAG, MOVEMENT_MEDIA_FILES } from '@muster/core/media/movement-media';
import { movements } from '@muster/db/schema/catalogue';
import { z } from 'zod';
import { createIdRegistry, listContentFiles, openContentFile } from '../content/content-file';
import type { ContentSection } from '../content/content-section';
import { replaceContent } from '../content/content-table';
import { readContentMedia, saveContentMedia, type ContentMedia } from '../media/content-media';

const movementFileSchema = z.strictObject({
  ...movementSchema.pick({ id: true, name: true, kind: true, cues: true }).shape,
  isMaxTracked: z.boolean().default(false),
});

/** The video is required and the poster is optional. */
async function readMovementMedia(directory: string) {
  const video = await readContentMedia(path.join(directory, MOVEMENT_MEDIA_FILES.video), 'video');
  const posterFile = path.join(directory, MOVEMENT_MEDIA_FILES.poster);
  return {
    video,
    poster: existsSync(posterFile) ? await readContentMedia(posterFile, 'image') : null,
    isAnimated: (await readFile(video.file)).includes(ANIMATED_VIDEO_TAG),
  };
}

function listMovementFiles(movementFile: string): string[] {
  const directory = path.dirname(movementFile);
  const mediaFiles = Object.values(MOVEMENT_MEDIA_FILES).map((name) => path.join(directory, name));
  return [movementFile, ...mediaFiles];
}

export async function readMovements(directory: string): Promise<ContentSection<Movement>> {
  const files = await listContentFiles(
    path.join(directory, 'movements'),
    /movement\.(ya?ml|json)$/,
  );
  const registerId = createIdRegistry();
  const items: Movement[] = [];
  const mediaFiles: ContentMedia[] = [];

  for (const file of files) {
    const contentFile = await openContentFile(file);
    const movement = contentFile.parse(movementFileSchema);
    registerId(contentFile, movement.id);
    const { video, poster, isAnimated } = await readMovementMedia(path.dirname(file));
    items.push({ ...movement, videoUrl: video.url, posterUrl: poster?.url ?? null, isAnimated });
    mediaFiles.push(video, ...(poster ? [poster] : []));
  }

  return {
    items,
    files: files.flatMap(listMovementFiles),
    async save(tx) {
      await saveContentMedia(tx, mediaFiles);
      return replaceContent(tx, movements, items);
    },
  };
}
