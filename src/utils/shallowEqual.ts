/** `left` and `right` must have the same keys. */
export function isShallowEqual<Value extends object>(
  left: Value,
  right: Value
): boolean {
  return (Object.keys(left) as (keyof Value)[]).every(
    (key) => left[key] === right[key]
  );
}
