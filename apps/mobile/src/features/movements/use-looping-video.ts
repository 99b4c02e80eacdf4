import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { usePorts } from '../../session/context';
import { resolveVideoUri } from './offline-videos';

const SLOW_PLAYBACK_RATE = 0.5;

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // Leaves the athlete's music playing.
  player.audioMixingMode = 'mixWithOthers';
}

function setPlaybackRate(player: VideoPlayer, rate: number): void {
  player.playbackRate = rate;
}

interface PlaybackOptions {
  isPaused: boolean;
  isSlow: boolean;
}

/** Plays `videoUrl` in a muted loop while the screen is focused. */
export function useLoopingVideo(videoUrl: string, { isPaused, isSlow }: PlaybackOptions) {
  const ports = usePorts();
  // Resolved once, so that a download that finishes during playback does not restart it.
  const [uri] = useState(() => resolveVideoUri(ports, videoUrl));
  const player = useVideoPlayer(uri, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const shouldPause = !useIsFocused() || isPaused;

  useEffect(() => {
    function updatePlayback() {
      // A stored file can be ready before `useEvent` subscribes, which leaves `status` stale.
      const isReady = status === 'readyToPlay' || player.status === 'readyToPlay';
      if (shouldPause) {
        player.pause();
      } else if (isReady) {
        setPlaybackRate(player, isSlow ? SLOW_PLAYBACK_RATE : 1);
        player.play();
      }
    }

    updatePlayback();
    // A phone pauses the player in the background and does not resume it.
    return ports.lifecycle.subscribe((event) => {
      if (event === 'foreground') updatePlayback();
    });
  }, [player, ports, status, shouldPause, isSlow]);

  return { player, status };
}
