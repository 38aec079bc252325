import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { VideoPlaybackService, VideoPlayerProps } from '@/services/video-playback/types';

import { getVideoStyle } from './videoStyle';

/** Downloads the whole video first, because a `<video>` element cannot send request headers. */
function BrowserVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { source, accessibilityLabel, contentFit, shouldAutoplay, onError } = props;
  const [objectUrl, setObjectUrl] = useState<string>();

  const loadVideo = useEffectEvent(async (uri: string, signal: AbortSignal) => {
    try {
      const response = await fetch(uri, { headers: source.headers, signal });
      if (response.ok) setObjectUrl(URL.createObjectURL(await response.blob()));
      else onError();
    } catch {
      if (!signal.aborted) onError();
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    void loadVideo(source.uri, abortController.signal);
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
