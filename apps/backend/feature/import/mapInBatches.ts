import { setImmediate } from "node:timers/promises";

import { chunk } from "es-toolkit";

const BATCH_SIZE = 250;

/** Like `Array.map`, yielding to the event loop between batches. */
export async function mapInBatches<Input, Output>(
  inputs: readonly Input[],
  mapInput: (input: Input) => Output,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const batch of chunk(inputs, BATCH_SIZE)) {
    outputs.push(...batch.map((input) => mapInput(input)));
    await setImmediate();
  }
  return outputs;
}
