import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ANIMATED_VIDEO_TAG, MOVEMENT_MEDIA_FILES } from '@muster/core/media/movement-media';
import { parse } from 'yaml';
import { z } from 'zod';
import { animationSchema, type Animation } from './animation/schema';

/** Increment it when a change to the rig, the scene or the renderer should replace every clip. */
const RENDERER_VERSION = 1;
const MOVEMENTS_DIRECTORY = fileURLToPath(new URL('../../../content/movements', import.meta.url));
const MAX_CUE_COUNT = 4;

const captionsSchema = z.object({
  name: z.string(),
  cues: z.array(z.string()).min(1).max(MAX_CUE_COUNT),
});

export interface AnimatedMovement extends z.infer<typeof captionsSchema> {
  id: string;
  animation: Animation;
  videoFile: string;
  posterFile: string;
  /** The MP4 comment of a current clip. It holds a hash of everything that the frames depend on. */
  videoComment: string;
}

function readYamlFile<Schema extends z.ZodType>(file: string, schema: Schema) {
  const source: object = parse(readFileSync(file, 'utf8'));
  const result = schema.safeParse(source);
  if (!result.success) throw new Error(`${file}:\n${z.prettifyError(result.error)}`);
  return { source, data: result.data };
}

export function listAnimatedMovementIds(): string[] {
  return readdirSync(MOVEMENTS_DIRECTORY)
    .filter((id) => existsSync(path.join(MOVEMENTS_DIRECTORY, id, MOVEMENT_MEDIA_FILES.animation)))
    .sort();
}

export function readAnimatedMovement(
  id: string,
  directory = MOVEMENTS_DIRECTORY,
): AnimatedMovement {
  const resolveFile = (name: string) => path.join(directory, id, name);
  const captions = readYamlFile(resolveFile('movement.yaml'), captionsSchema).data;
  const { source, data: animation } = readYamlFile(
    resolveFile(MOVEMENT_MEDIA_FILES.animation),
    animationSchema,
  );
  const renderInputs = JSON.stringify([
    RENDERER_VERSION,
    captions,
    { ...source, rules: undefined },
  ]);

  return {
    id,
    ...captions,
    animation,
    videoFile: resolveFile(MOVEMENT_MEDIA_FILES.video),
    posterFile: resolveFile(MOVEMENT_MEDIA_FILES.poster),
    videoComment: ANIMATED_VIDEO_TAG + createHash('sha256').update(renderInputs).digest('hex'),
  };
}

/** `filmed` is any video that the animator did not make. */
export function getVideoStatus({ videoFile, videoComment }: AnimatedMovement) {
  if (!existsSync(videoFile)) return 'missing';
  const bytes = readFileSync(videoFile);
  if (!bytes.includes(ANIMATED_VIDEO_TAG)) return 'filmed';
  return bytes.includes(videoComment) ? 'current' : 'stale';
}
