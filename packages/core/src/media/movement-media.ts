/** File names in a movement's content directory. */
export const MOVEMENT_MEDIA_FILES = {
  video: 'video.mp4',
  poster: 'poster.webp',
  animation: 'animation.yaml',
} as const;

/** Starts the MP4 comment of a clip from the animator. Filmed footage does not contain it. */
export const ANIMATED_VIDEO_TAG = 'muster-animator:';
