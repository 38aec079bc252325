import type { ComponentType } from 'react';

export type VideoSource = { uri: string; headers?: Record<string, string> };

export type VideoPlayerProps = {
  source: VideoSource;
  accessibilityLabel: string;
  contentFit: 'contain' | 'cover';
  shouldAutoplay: boolean;
  onError: () => void;
};

export type VideoPlaybackService = {
  /** Plays a muted, looping video with the platform's controls, and fills its parent. */
  Player: ComponentType<VideoPlayerProps>;
};
