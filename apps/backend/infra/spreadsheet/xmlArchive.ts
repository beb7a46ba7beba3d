import assert from "node:assert";
import { setImmediate } from "node:timers/promises";

import { SaxesParser } from "saxes";
import { type Entry, fromBufferPromise } from "yauzl";

import { assertUnpackedSize } from "./sheet";

// The parser holds the open elements and the current token, so these two bound its memory.
const MAX_DEPTH = 64;
const MAX_TOKEN_LENGTH = 1024 * 1024;

/** Names have no namespace prefix. `text` is complete only for an element without children. */
export type XmlElement = {
  name: string;
  parentName: string | undefined;
  attributes: Record<string, string>;
  text: string;
};

/** Streams the XML file at `path`, calling `onElement` as each element closes. A missing file has none. */
export type ReadXml = (path: string, onElement: (element: XmlElement) => void) => Promise<void>;

async function parseXml(
  chunks: AsyncIterable<string>,
  onElement: (element: XmlElement) => void,
): Promise<void> {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const openNames: string[] = [];
  let text = "";
  let tokenLength = 0;

  function appendText(addition: string): void {
    text += addition;
  }
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("opentag", ({ name }) => {
    openNames.push(name.slice(name.indexOf(":") + 1));
    assert(openNames.length <= MAX_DEPTH, "XML depth exceeds MAX_DEPTH");
    text = "";
    tokenLength = 0;
  });
  parser.on("closetag", ({ attributes }) => {
    onElement({ name: openNames.pop() ?? "", parentName: openNames.at(-1), attributes, text });
  });

  for await (const chunk of chunks) {
    tokenLength += chunk.length;
    assert(tokenLength <= MAX_TOKEN_LENGTH, "XML token exceeds MAX_TOKEN_LENGTH");
    parser.write(chunk);
    await setImmediate();
  }
  parser.close();
}

/** Checks a ZIP's declared size before inflating anything. yauzl fails an entry that exceeds its own. */
export async function openXmlArchive(file: Buffer): Promise<ReadXml> {
  const zip = await fromBufferPromise(file);
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    entries.set(entry.fileName, entry);
    unpackedBytes += entry.uncompressedSize;
  }
  assertUnpackedSize(unpackedBytes);

  return async (path, onElement) => {
    const entry = entries.get(path);
    if (!entry) return;
    const stream = await zip.openReadStreamPromise(entry);
    await parseXml(stream.setEncoding("utf8"), onElement);
  };
}
