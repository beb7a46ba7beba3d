import { buffer } from "node:stream/consumers";

import { ZipFile } from "yazl";

export const STYLE_INDEXES = { percent: 1, date: 2, euro: 3 };

/** The parts of a minimal XLSX file whose one sheet has the XML `sheetContent`. */
function buildWorkbookParts(sheetContent, sharedStrings = "") {
  return {
    "xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="rId1" Target="worksheets/sheet1.xml"/></Relationships>`,
    "xl/workbook.xml": `<workbook><sheets><sheet name="Sheet1" r:id="rId1"/></sheets></workbook>`,
    "xl/styles.xml": `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="#,##0.00\\ [$€-407]"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="9"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    "xl/sharedStrings.xml": `<sst>${sharedStrings}</sst>`,
    "xl/worksheets/sheet1.xml": `<worksheet>${sheetContent}</worksheet>`,
  };
}

function zipParts(parts) {
  const zip = new ZipFile();
  for (const [path, content] of Object.entries(parts))
    zip.addBuffer(Buffer.from(content), path, { mtime: new Date(2027, 0), forceDosTimestamp: true });
  zip.end();
  return buffer(zip.outputStream);
}

export const buildWorkbook = (...content) => zipParts(buildWorkbookParts(...content));

export const buildTextRow = (...texts) =>
  `<row>${texts.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join("")}</row>`;
