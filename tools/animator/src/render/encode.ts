import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { FRAMES_PER_SECOND } from '../animation/cycle';
import { FRAME_SIZE } from './style';

const INPUT_OPTIONS = {
  '-loglevel': 'error',
  '-f': 'rawvideo',
  '-pixel_format': 'rgba',
  '-video_size': `${FRAME_SIZE}x${FRAME_SIZE}`,
  '-framerate': String(FRAMES_PER_SECOND),
  '-i': 'pipe:0',
};

/** H.264 that both phone platforms decode in hardware, with the index first for streaming. */
const OUTPUT_OPTIONS = {
  '-vf': 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p',
  '-c:v': 'libx264',
  '-profile:v': 'main',
  '-level': '3.1',
  '-preset': 'medium',
  '-crf': '27',
  '-threads': '1',
  '-colorspace': 'bt709',
  '-color_primaries': 'bt709',
  '-color_trc': 'bt709',
  '-movflags': '+faststart',
  '-f': 'mp4',
};

/** Encodes RGBA `frames` with ffmpeg. `file` is replaced only by a complete video. */
export async function encodeVideo(
  frames: Iterable<Buffer>,
  file: string,
  comment: string,
): Promise<void> {
  const temporaryFile = `${file}.partial`;
  const options = [INPUT_OPTIONS, OUTPUT_OPTIONS].flatMap((group) => Object.entries(group).flat());
  const ffmpeg = spawn(
    'ffmpeg',
    [...options, '-metadata', `comment=${comment}`, '-y', temporaryFile],
    {
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );

  await Promise.all([once(ffmpeg, 'close'), pipeline(frames, ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0)
    throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for ${file}.`);
  await rename(temporaryFile, file);
}
