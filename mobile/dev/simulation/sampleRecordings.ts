import { Asset } from 'expo-asset';

import pineMotion from '@/dev/recordings/pine/motion.json';
import spruceMotion from '@/dev/recordings/spruce/motion.json';
import type { MotionSample } from '@/types/api';

export type SampleRecording = { videoUri: string; samples: readonly MotionSample[] };

export const SAMPLE_RECORDINGS = {
  pine: {
    videoUri: Asset.fromModule(require('../recordings/pine/video.mp4')).uri,
    samples: pineMotion.samples,
  },
  spruce: {
    videoUri: Asset.fromModule(require('../recordings/spruce/video.mp4')).uri,
    samples: spruceMotion.samples,
  },
} satisfies Record<string, SampleRecording>;
