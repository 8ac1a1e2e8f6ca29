/** Caches `calculate` per immutable input object, for as long as that object is reachable. */
export function memoizeByIdentity<Input extends object, Output extends object>(
  calculate: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return input => {
    const output = outputs.get(input) ?? calculate(input);
    outputs.set(input, output);
    return output;
  };
}
