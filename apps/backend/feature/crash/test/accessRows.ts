import { ANYONE } from "../../../test/support/accessWorld";

const report = { during: "render", name: "TypeError", frames: ["at MyWeekScreen (index.js:1:2)"] };

export default [
  {
    route: "POST /crash-reports",
    call: (viewer) => viewer.account.post("/crash-reports", report),
    allowed: ANYONE,
  },
];
