import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlaybackService, VideoPlayerProps } from './types';

function NativeVideoPlayer(props: VideoPlayerProps): ReactElement {
  const { source, accessibilityLabel, contentFit, shouldAutoplay, onError } = props;
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
    // By default, iOS stops other apps' audio even for a muted player.
    newPlayer.audioMixingMode = 'mixWithOthers';
    if (shouldAutoplay) newPlayer.play();
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  // Android's default SurfaceView is not clipped by the rounded corners of its parent.
  return (
    <VideoView
      player={player}
      aria-label={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      contentFit={contentFit}
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
    />
  );
}

export const nativeVideoPlayback: VideoPlaybackService = { Player: NativeVideoPlayer };
