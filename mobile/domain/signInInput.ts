export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

/** Returns the address in lower case without outer spaces, or undefined when it is not one. */
export function parseEmail(text: string): string | undefined {
  const email = text.trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : undefined;
}

/** Returns the code's digits from typed or pasted text, such as "123 456" or the whole mail. */
export function extractCodeDigits(text: string): string {
  const code = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
