/** Returns the properties of `values` that differ from those of `original`, compared as JSON. */
export function pickChanges<Values extends object>(
  original: Values,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
