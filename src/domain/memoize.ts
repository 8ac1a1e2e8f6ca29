/** Caches `calculate` per immutable input object, for as long as that object is reachable. */
export function memoizeByIdentity<Input extends object, Output extends object>(
  calculate: (input: Input) => Output,
): (input: Input) => Output {
  const outputs = new WeakMap<Input, Output>();
  return input => {
    let output = outputs.get(input);
    if (!output) {
      output = calculate(input);
      outputs.set(input, output);
    }
    return output;
  };
}
