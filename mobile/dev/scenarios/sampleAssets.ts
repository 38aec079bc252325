import { Asset } from 'expo-asset';

import pineMotion from '../recordings/pine/motion.json';
import type { SampleFiles } from './seed';

const SAMPLE_ASSETS = {
  pine: {
    video: require('../recordings/pine/video.mp4'),
    panorama: require('./samples/pine/panorama.jpg'),
    thumbnail: require('./samples/pine/thumbnail.jpg'),
  },
  spruce: {
    video: require('../recordings/spruce/video.mp4'),
    panorama: require('./samples/spruce/panorama.jpg'),
    thumbnail: require('./samples/spruce/thumbnail.jpg'),
  },
};

/** Returns the asset behind a URI from `SAMPLE_FILES.getUri`. */
export function findSampleAsset(uri: string): Asset | undefined {
  return Object.values(SAMPLE_ASSETS)
    .flatMap((moduleIds) => Object.values(moduleIds).map((moduleId) => Asset.fromModule(moduleId)))
    .find((asset) => asset.uri === uri);
}

export const SAMPLE_FILES: SampleFiles = {
  // The result's main species chooses the sample, so that the panorama shows its trees.
  getUri({ result }, kind) {
    const sampleName = result?.species[0]?.species === 'spruce' ? 'spruce' : 'pine';
    return Asset.fromModule(SAMPLE_ASSETS[sampleName][kind]).uri;
  },
  motion: pineMotion,
};
