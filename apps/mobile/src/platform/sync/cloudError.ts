/** Why the cloud cannot be used. The text bundle has a message for each. */
const TROUBLES = {
  offline: 'unavailable',
  unreachable: 'unavailable',
  iCloudOff: 'unavailable',
  full: 'refused',
  signInAgain: 'refused',
  denied: 'refused',
} as const;

export type CloudTrouble = keyof typeof TROUBLES;

/** The message is the service's own account of what went wrong, if it gave one. */
export class CloudError extends Error {
  readonly trouble: CloudTrouble;
  readonly kind: 'unavailable' | 'refused';

  constructor(trouble: CloudTrouble, message = '') {
    super(message);
    this.trouble = trouble;
    this.kind = TROUBLES[trouble];
  }
}
