import { inspect } from 'node:util';
import { sanitizeError } from '../../src/platform/sanitizeError';
import { SENSITIVE_ERRORS, SENSITIVE_PATTERN } from './sensitiveErrors';

test.each(SENSITIVE_ERRORS)('removes portfolio data held in %s', (_description, error) => {
  expect(inspect(sanitizeError(error), { showHidden: true })).not.toMatch(SENSITIVE_PATTERN);
});

test('keeps the type and frames of a Hermes error', () => {
  const frames = [
    '    at saveTrade (address at /Application/Evenpace.app/main.jsbundle:1:2345)',
    '    at apply (native)',
    '    at ?anon_0_ (address at InternalBytecode.js:1:1874)',
  ];
  const error = new RangeError('quantity is -1');
  error.stack = ['RangeError: quantity is -1', ...frames].join('\n');

  expect(sanitizeError(error)).toMatchObject({
    message: 'RangeError',
    stack: ['RangeError', ...frames].join('\n'),
  });
});

test('drops text appended to the stack', () => {
  const error = new Error('Failed');
  error.stack =
    'Error: Failed\n    at apply (native)\nCaused by: sold Bitcoin\n    at 48213.77 USD';

  expect(sanitizeError(error).stack).toBe('Error\n    at apply (native)');
});

test.each([null, undefined, Symbol('reason')])('labels %p as a non-error', value => {
  expect(sanitizeError(value).message).toBe('NonError');
});
