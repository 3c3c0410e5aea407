const MAX_EXAMPLE_COUNT = 3;

/** Compares two multisets, and describes each way in which they differ. */
export function compareRecords(
  subject: string,
  expected: string[],
  actual: string[]
): string[] {
  const surpluses = new Map<string, number>();
  const addCount = (record: string, count: number) =>
    surpluses.set(record, (surpluses.get(record) ?? 0) + count);
  actual.forEach((record) => addCount(record, 1));
  expected.forEach((record) => addCount(record, -1));

  const describeRecords = (problem: string, sign: number) => {
    const records = [...surpluses]
      .filter(([, surplus]) => Math.sign(surplus) === sign)
      .map(([record]) => record);
    const examples = records
      .slice(0, MAX_EXAMPLE_COUNT)
      .map((record) => `\n  ${record}`);
    return records.length > 0
      ? [
          `${subject}: ${records.length} ${problem}, such as${examples.join('')}`,
        ]
      : [];
  };
  return [
    ...describeRecords('missing', -1),
    ...describeRecords('repeated or unexpected', 1),
  ];
}
