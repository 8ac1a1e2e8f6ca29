const BUILT_IN_ERROR_TYPES = [TypeError, RangeError, ReferenceError, SyntaxError, URIError];

/** A frame such as `    at saveTrade (address at /Evenpace.app/main.jsbundle:1:2345)`. */
const STACK_FRAME_PATTERN =
  /^ {4}at [\w$.?<>]+ \((native|(address at )?\S+\.(jsbundle|[jt]sx?):\d+:\d+)\)$/;

/** `error.name` is writable and may hold any text, so the type comes from the prototype. */
function getErrorType(error: Error): string {
  return BUILT_IN_ERROR_TYPES.find(type => error instanceof type)?.name ?? 'Error';
}

/**
 * `stack` starts with the name and message, whose lines may resemble frames. Returns no frames
 * unless that header is found and removed whole.
 */
function getStackFrames(error: Error): string[] {
  try {
    const header = `${Error.prototype.toString.call(error)}\n`;
    if (!error.stack?.startsWith(header)) {
      return [];
    }
    const lines = error.stack.slice(header.length).split('\n');
    return lines.filter(line => STACK_FRAME_PATTERN.test(line));
  } catch {
    // A getter may throw, and React Native reports the original error if a global handler throws.
    return [];
  }
}

/** Returns a new error that holds only the type and stack frames of `error`. Never throws. */
export function sanitizeError(error: unknown): Error {
  const type = error instanceof Error ? getErrorType(error) : 'NonError';
  const frames = error instanceof Error ? getStackFrames(error) : [];
  const sanitizedError = new Error(type);
  sanitizedError.stack = [type, ...frames].join('\n');
  return sanitizedError;
}
