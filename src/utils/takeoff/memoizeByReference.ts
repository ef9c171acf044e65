/** Caches the result of `calculate` for each argument object, which must not be mutated. */
export function memoizeByReference<Argument extends object, Result extends object>(
  calculate: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return (argument) => {
    const result = results.get(argument) ?? calculate(argument);
    results.set(argument, result);
    return result;
  };
}
