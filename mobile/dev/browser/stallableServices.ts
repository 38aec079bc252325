import type { Services } from '@/services/types';

import type { DevControls, StallableService } from '../controls';
import { waitWhileStalled } from '../simulation/waitWhileStalled';

/** Returns `services` with the calls that a screen waits for subject to `stalledService`. */
export function createStallableServices(services: Services, controls: DevControls): Services {
  const { billing, documents, files, motion } = services;

  function wrapCall<Arguments extends unknown[], Result>(
    service: StallableService,
    call: (...args: Arguments) => Promise<Result>,
  ): typeof call {
    return (...args) => waitWhileStalled(controls, service).then(() => call(...args));
  }

  return {
    ...services,
    billing: {
      ...billing,
      getProducts: wrapCall('billing', billing.getProducts),
      purchase: wrapCall('billing', billing.purchase),
      restore: wrapCall('billing', billing.restore),
    },
    documents: {
      ...documents,
      sharePdf: wrapCall('sharing', documents.sharePdf),
      shareFile: wrapCall('sharing', documents.shareFile),
    },
    files: {
      ...files,
      readText: wrapCall('files', files.readText),
      getInfo: wrapCall('files', files.getInfo),
    },
    motion: { ...motion, isAvailable: wrapCall('sensors', motion.isAvailable) },
  };
}
