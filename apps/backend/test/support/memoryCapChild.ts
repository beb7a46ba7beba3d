// The child process of `importUnderMemoryCap`.
const [moduleUrl, exportName] = process.argv.slice(2);
const { [exportName]: targetFunction } = await import(moduleUrl);

async function callTarget(args: unknown[]) {
  try {
    return { result: await targetFunction(...args) };
  } catch (error) {
    return { error: { ...error, message: error.message, stack: error.stack } };
  }
}

process.on("message", async (args: unknown[]) => {
  const outcome = await callTarget(args);
  process.send({ ...outcome, rssMegabytes: Math.round(process.memoryUsage.rss() / 1024 ** 2) });
});
process.send("ready");
