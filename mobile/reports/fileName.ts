import { lightFormat } from 'date-fns/lightFormat';

const MAX_SUBJECT_LENGTH = 80;

/** Returns an ASCII file name without an extension, such as `hahlo-sale-estimate-2027-01-09`. */
export function createBaseName(subjects: readonly string[], now: Date): string {
  const subject = subjects
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .slice(0, MAX_SUBJECT_LENGTH);
  return `hahlo ${subject} ${lightFormat(now, 'yyyy-MM-dd')}`
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');
}
