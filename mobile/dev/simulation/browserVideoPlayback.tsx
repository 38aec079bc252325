import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type {
  VideoPlaybackService,
  VideoPlayerProps,
  VideoSource,
} from '@/services/video-playback/types';

import { getVideoStyle } from './videoStyle';

/** A `<video>` element cannot send request headers, so the whole video is downloaded first. */
async function downloadVideo({ uri, headers }: VideoSource, signal: AbortSignal): Promise<Blob> {
  const response = await fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response.blob();
}

function BrowserVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { source, accessibilityLabel, contentFit, shouldAutoplay, onError } = props;
  const [objectUrl, setObjectUrl] = useState<string>();

  const loadVideo = useEffectEvent((signal: AbortSignal) => {
    downloadVideo(source, signal).then(
      (video) => setObjectUrl(URL.createObjectURL(video)),
      () => (signal.aborted ? undefined : onError()),
    );
  });

  useEffect(() => {
    const abortController = new AbortController();
    loadVideo(abortController.signal);
    return () => abortController.abort();
  }, [source.uri]);
  useEffect(() => (objectUrl ? () => URL.revokeObjectURL(objectUrl) : undefined), [objectUrl]);

  return (
    <video
      src={objectUrl}
      aria-label={accessibilityLabel}
      style={getVideoStyle(contentFit)}
      autoPlay={shouldAutoplay}
      onError={onError}
      controls
      loop
      muted
      playsInline
    />
  );
}

export const browserVideoPlayback: VideoPlaybackService = { Player: BrowserVideoPlayer };
