export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** A runtime permission of the operating system. */
export type Permission = {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the user has already given a permanent answer. */
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};
