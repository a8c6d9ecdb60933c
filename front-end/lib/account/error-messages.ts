import { ApiError, hasErrorCode } from '@/api/api-error';
import { formatCount } from '@/lib/text/format-count';

export const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address.";

export function describeSignInError(error: Error): string {
  if (!(error instanceof ApiError)) return "That didn't save on this phone. Please try again.";
  switch (error.code) {
    case 'invalid_request':
      return INVALID_EMAIL_MESSAGE;
    case 'invalid_code':
      return "That code doesn't match, or it has expired. Check it, or send a new one.";
    case 'rate_limited': {
      const minuteCount = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
      return `That was a lot of tries. Please try again in ${formatCount(minuteCount, 'minute')}.`;
    }
    case 'mail_unavailable':
      return "We couldn't send the email just now. Please try again in a moment.";
    default:
      return "We couldn't reach Morrow. Check your connection and try again.";
  }
}

export function describeDeletionError(error: Error): string {
  if (hasErrorCode(error, 'unauthorized')) {
    return 'Your sign-in has expired, so nothing was deleted. Sign in again first.';
  }
  return error instanceof ApiError
    ? "We couldn't reach Morrow, so nothing changed here. Check your connection and try again."
    : "That didn't finish on this phone. Please try again.";
}
