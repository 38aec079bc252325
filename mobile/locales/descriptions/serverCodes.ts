import type { ResultWarning } from '@/types/api';
import type { MeasurementErrorCode } from '@/types/records';

import { i18n } from '../i18n';
import type { Notice } from './stand';

/** A warning from a newer server gets a general text. */
export function describeWarning(warning: ResultWarning): Notice {
  return i18n.t([`result:warnings.${warning}`, 'result:warnings.unknown'], { returnObjects: true });
}

/** A code from a newer server reads as a failed analysis. */
export function describeFailure(errorCode: MeasurementErrorCode): Notice {
  return i18n.t([`errors:${errorCode}`, 'errors:analysis_failed'], { returnObjects: true });
}
