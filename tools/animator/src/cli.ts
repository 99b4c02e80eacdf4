import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { checkForm } from './form/check-form';
import {
  getVideoStatus,
  listAnimatedMovementIds,
  readAnimatedMovement,
  type AnimatedMovement,
} from './movement-files';
import { renderClipFrames, renderPoster } from './render/clip';
import { renderContactSheet } from './render/contact-sheet';
import { encodeVideo } from './render/encode';

const SHEET_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));

/** Prints each violation, and returns whether there were none. */
function reportForm({ id, animation }: AnimatedMovement): boolean {
  const violations = checkForm(animation);
  for (const { name, message } of violations) console.error(`${id}: ${name}: ${message}`);
  if (violations.length > 0) process.exitCode = 1;
  return violations.length === 0;
}

async function writeContactSheet(movement: AnimatedMovement): Promise<void> {
  const file = path.join(SHEET_DIRECTORY, `${movement.id}.png`);
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  await writeFile(file, renderContactSheet(movement));
  console.log(file);
}

async function updateClip(movement: AnimatedMovement): Promise<void> {
  const status = getVideoStatus(movement);
  if (status === 'current' || status === 'filmed' || !reportForm(movement)) return;
  await writeFile(movement.posterFile, renderPoster(movement));
  await encodeVideo(renderClipFrames(movement), movement.videoFile, movement.videoComment);
  console.log(movement.videoFile);
}

const COMMANDS = new Map<string, (movement: AnimatedMovement) => unknown>([
  ['check', reportForm],
  ['sheet', writeContactSheet],
  ['render', updateClip],
]);

const [commandName = '', ...movementIds] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
if (!runCommand) {
  console.error(`Usage: cli.ts ${[...COMMANDS.keys()].join('|')} [movement id ...]`);
  process.exit(1);
}

for (const id of movementIds.length > 0 ? movementIds : listAnimatedMovementIds()) {
  try {
    await runCommand(readAnimatedMovement(id));
  } catch (error) {
    console.error(`${id}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
