import { createVideoPlayer } from 'expo-video';

const LOAD_TIMEOUT_MS = 3000;

/** Resolves with the duration of a local video, or with undefined when it does not load in time. */
export async function readVideoDurationS(uri: string): Promise<number | undefined> {
  const player = createVideoPlayer(uri);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const durationS = await new Promise<number>((resolve) => {
    timeout = setTimeout(() => resolve(player.duration), LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', ({ duration }) => resolve(duration));
  });
  clearTimeout(timeout);
  player.release();
  // An unknown duration is 0 on Android and NaN on iOS.
  return durationS > 0 ? durationS : undefined;
}
