/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export type ChunkRunner = <Input, Output>(
  records: Input[],
  convertRecord: (record: Input, index: number) => Output,
) => Promise<Output[]>;

const RECORDS_PER_CHUNK = 500;

const yieldToEventLoop = (): Promise<void> => new Promise(resolve => setTimeout(resolve, 0));

/**
 * Returns a `map` for lists that together hold `totalCount` records. After each chunk it reports
 * the overall progress and lets the screen update.
 */
export const createChunkRunner = (
  totalCount: number,
  onProgress?: ProgressListener,
): ChunkRunner => {
  let doneCount = 0;
  return async <Input, Output>(
    records: Input[],
    convertRecord: (record: Input, index: number) => Output,
  ) => {
    const results: Output[] = [];
    for (const record of records) {
      results.push(convertRecord(record, results.length));
      doneCount += 1;
      if (doneCount % RECORDS_PER_CHUNK === 0) {
        onProgress?.(doneCount / totalCount);
        await yieldToEventLoop();
      }
    }
    return results;
  };
};
