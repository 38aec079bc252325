import { Image, type ImageRef } from 'expo-image';
import { useEffect, useState } from 'react';

import { usePanorama } from '@/hooks/useMedia';

export type PanoramaImage = { bitmap?: ImageRef; isUnavailable: boolean };

/** Decodes the panorama once, so that any number of views can share its bitmap. */
export function usePanoramaImage(measurementId: string): PanoramaImage {
  const { status, uri } = usePanorama(measurementId);
  const [decoded, setDecoded] = useState<{ uri: string; bitmap?: ImageRef }>();

  useEffect(() => {
    if (!uri) return;
    let isCurrent = true;
    Image.loadAsync(uri).then(
      (bitmap) => isCurrent && setDecoded({ uri, bitmap }),
      () => isCurrent && setDecoded({ uri }),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  if (!decoded || decoded.uri !== uri) return { isUnavailable: status === 'unavailable' };
  return { bitmap: decoded.bitmap, isUnavailable: !decoded.bitmap };
}
