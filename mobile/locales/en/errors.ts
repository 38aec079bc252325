import type { ErrorCode } from '@/types/api';

/** The server's error codes, and the failures that the app detects itself. */
export type TranslatedErrorCode =
  ErrorCode | 'offline' | 'timeout' | 'device_storage_full' | 'video_missing' | 'save_failed';

/** `title` names the cause and `message` says what to do. */
export const errors: Record<TranslatedErrorCode, { title: string; message: string }> = {
  offline: { title: 'No connection', message: 'Check your network connection and try again.' },
  timeout: {
    title: 'The connection is too slow',
    message: 'Try again where the signal is stronger.',
  },
  device_storage_full: {
    title: 'The phone’s storage is full',
    message: 'Free some space and try again. Your earlier measurements are safe.',
  },
  video_missing: {
    title: 'The video is not on this phone',
    message: 'The measurement cannot be analysed without it. Record the turn again.',
  },
  save_failed: {
    title: 'Could not save',
    message: 'Check that the phone has free space and try again.',
  },
  invalid_request: {
    title: 'The service did not accept the data',
    message: 'Update Hahlo to the latest version and try again.',
  },
  unauthorized: {
    title: 'Your sign-in has expired',
    message: 'Sign in again on the Account tab. Your measurements are still on this phone.',
  },
  account_deleted: {
    title: 'This account has been deleted',
    message: 'Continue without an account, or sign in to create a new one.',
  },
  not_found: {
    title: 'Not found',
    message: 'It may have been deleted on another device. Go back and try again.',
  },
  method_not_allowed: {
    title: 'Hahlo needs an update',
    message: 'Update the app to the latest version and try again.',
  },
  conflict: { title: 'The data changed in the meantime', message: 'Wait a moment and try again.' },
  request_too_large: {
    title: 'Too much data to send',
    message: 'Update Hahlo and try again. If this is a recording, record the turn again.',
  },
  rate_limited: { title: 'Too many tries', message: 'Wait a few minutes and try again.' },
  internal_error: { title: 'Something went wrong at our end', message: 'Try again in a moment.' },
  unavailable: { title: 'The service is not responding', message: 'Try again in a few minutes.' },
  invalid_email: {
    title: 'Check the e-mail address',
    message: 'Write it in the form name@example.fi.',
  },
  invalid_code: {
    title: 'That code is not right',
    message: 'Check the six digits in the latest e-mail, or ask for a new code.',
  },
  expired_code: {
    title: 'The code has expired',
    message: 'A code works for 10 minutes. Ask for a new one.',
  },
  too_many_attempts: {
    title: 'Too many wrong codes',
    message: 'Ask for a new code and try again.',
  },
  mail_unavailable: {
    title: 'The code could not be sent',
    message: 'Try again in a moment, or continue without an account.',
  },
  invalid_receipt: {
    title: 'The purchase could not be confirmed',
    message: 'If you were charged, choose Restore purchase.',
  },
  pro_required: {
    title: 'This needs Hahlo Pro',
    message: 'Subscribe on the Account tab to back up and sync your measurements.',
  },
  quota_exceeded: {
    title: 'Your free measurements are used up',
    message: 'Subscribe to Pro on the Account tab, then retry. The recording is kept.',
  },
  video_too_large: {
    title: 'The video is too large',
    message: 'The limit is 300 MB. Record the turn again without long pauses.',
  },
  upload_locked: {
    title: 'The video is already being sent',
    message: 'Wait a moment. Sending continues by itself.',
  },
  storage_full: {
    title: 'The service cannot take videos right now',
    message: 'The recording is kept on your phone. Try again later.',
  },
  video_unreadable: {
    title: 'The video is damaged',
    message:
      'The recording may have been cut off. Record the turn again and keep Hahlo open until it is saved.',
  },
  video_too_long: {
    title: 'The video is too long',
    message: 'Record the turn again without long pauses. About 20 seconds is enough.',
  },
  resolution_unsupported: {
    title: 'The video’s picture size is not supported',
    message: 'Hahlo analyses videos of up to 4K. Record the turn again.',
  },
  motion_invalid: {
    title: 'The phone’s movement was not recorded',
    message: 'Close and reopen Hahlo, then record the turn again.',
  },
  motion_mismatch: {
    title: 'The video and the compass disagree',
    message:
      'Stay on one spot as you turn, away from cars and magnetic phone cases, and record again.',
  },
  turn_incomplete: {
    title: 'The turn was not a full circle',
    message: 'Record again and keep turning until the ring is full.',
  },
  too_dark: {
    title: 'Too dark to see the trunks',
    message: 'Record again in daylight, and check that nothing covers the lens.',
  },
  too_blurred: {
    title: 'The video is too blurred',
    message: 'Wipe the lens and record again, turning more slowly.',
  },
  no_trees: {
    title: 'No trees found',
    message:
      'No trunk in the video was thick enough to count. Record again among the trees, with the phone upright.',
  },
  analysis_failed: {
    title: 'The analysis did not finish',
    message: 'The fault was at our end, not in your video. Try again.',
  },
  invalid_correction: {
    title: 'Your changes could not be calculated',
    message: 'Check the trees, species and height that you gave, or reset them to the analysis.',
  },
  invalid_property_id: {
    title: 'Check the property ID',
    message: 'It has four parts, such as 182-403-2-15.',
  },
  unseparated_parcel: {
    title: 'This is an unseparated parcel',
    message:
      'It has no boundaries of its own on the map yet. Search without the M part at the end.',
  },
  property_not_found: {
    title: 'No property has this ID',
    message: 'Check the ID in your deed or property tax decision.',
  },
  provider_unavailable: {
    title: 'Official data is not available right now',
    message: 'The Forest Centre or the National Land Survey is not responding. Try again later.',
  },
  prices_unavailable: {
    title: 'No timber prices yet',
    message:
      'The value appears once Hahlo has fetched the prices. That needs a network connection.',
  },
};
