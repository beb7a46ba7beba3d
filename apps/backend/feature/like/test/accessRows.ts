import { TEAM_READERS } from "../../../test/support/accessWorld";
import { onOwnersItem, TEAM_WRITERS } from "../../comment/test/feedback";

export default [
  { ...onOwnersItem("GET", "likes"), allowed: TEAM_READERS },
  { ...onOwnersItem("PUT", "like"), allowed: TEAM_WRITERS },
  { ...onOwnersItem("DELETE", "like"), allowed: TEAM_WRITERS },
];
