const SENSITIVE_TEXT = 'Sold 48213.77 of Bitcoin, note: wedding';
const FAKE_FRAME = '    at Bitcoin (wedding.js:48213:77)';

/** Matches the amount, the asset name or the note. */
export const SENSITIVE_PATTERN = /48213|Bitcoin|wedding/;

function createErrorWithReplacedMessage() {
  const error = new Error(`Failed\n${FAKE_FRAME}`);
  return Object.assign(error, { stack: error.stack, message: 'Replaced' });
}

function createErrorWithThrowingGetter() {
  return Object.defineProperty(new Error(SENSITIVE_TEXT), 'name', {
    get() {
      throw new Error(SENSITIVE_TEXT);
    },
  });
}

/** Thrown values that hold an amount, an asset name and a note, as `[description, value]`. */
export const SENSITIVE_ERRORS = [
  ['a message', new Error(SENSITIVE_TEXT)],
  ['a message with lines shaped like frames', new Error(`Failed\n${FAKE_FRAME}\n${FAKE_FRAME}`)],
  ['a message that was replaced after the stack was captured', createErrorWithReplacedMessage()],
  ['a name', Object.assign(new Error(), { name: `${SENSITIVE_TEXT}\n${FAKE_FRAME}` })],
  ['a cause', new Error('Failed', { cause: new Error(SENSITIVE_TEXT) })],
  ['a custom property', Object.assign(new Error('Failed'), { componentStack: SENSITIVE_TEXT })],
  ['a throwing getter', createErrorWithThrowingGetter()],
  ['a string', SENSITIVE_TEXT],
  ['a number', 48213.77],
  ['an error-like object', { message: SENSITIVE_TEXT, stack: `Error\n${FAKE_FRAME}` }],
];
