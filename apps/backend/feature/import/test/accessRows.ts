import { forAdmins } from "../../../test/support/forAdmins";
import { newAddress } from "../../../test/support/people";
import { postFile } from "./importFile";

export default [
  forAdmins("POST C/imports/people", (viewer) => postFile(viewer, "people", ["Email", newAddress()])),
  forAdmins("POST C/imports/okrs", (viewer) => postFile(viewer, "okrs", ["Objective", "Grow"])),
  forAdmins("GET C/imports/:kind/template", (viewer) => viewer.get("/imports/okrs/template")),
];
