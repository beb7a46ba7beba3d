import type { ObjectiveSummary } from "@quarterbeat/contract/objective";
import type { ReactNode } from "react";

import type { PagedRead } from "../../api/useRead";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { ShowMore } from "../common/ShowMore";
import { Branch } from "./Branch";
import { ObjectiveRow } from "./ObjectiveRow";
import { ObjectiveTable, ObjectiveTableRow } from "./ObjectiveTable";

/** A company objective starts expanded unless it has more siblings or children than this. */
const AUTO_EXPAND_LIMIT = 8;

type RowsProps = { objectives: ObjectiveSummary[] };

function TreeRows({ objectives }: RowsProps): ReactNode {
  const { isWide } = useLayout();
  const branches = objectives.map((objective) => (
    <Branch
      key={objective.id}
      objective={objective}
      row={isWide ? ObjectiveTableRow : ObjectiveRow}
      defaultExpanded={
        objective.level === "company" &&
        Math.max(objectives.length, objective.childCount) <= AUTO_EXPAND_LIMIT
      }
    />
  ));
  if (isWide) return <ObjectiveTable isTree>{branches}</ObjectiveTable>;
  return branches.map((branch) => (
    <Card rows key={branch.key}>
      {branch}
    </Card>
  ));
}

function FlatRows({ objectives }: RowsProps): ReactNode {
  const { isWide } = useLayout();
  const Row = isWide ? ObjectiveTableRow : ObjectiveRow;
  const rows = objectives.map((objective) => <Row key={objective.id} objective={objective} />);
  return isWide ? <ObjectiveTable>{rows}</ObjectiveTable> : <Card rows>{rows}</Card>;
}

type PagedProps = { read: PagedRead<ObjectiveSummary>; isTree?: boolean; empty?: ReactNode };

export function PagedObjectives({ read, isTree, empty }: PagedProps): ReactNode {
  const Rows = isTree ? TreeRows : FlatRows;
  return (
    <>
      <Loaded read={read}>
        {(objectives) => (objectives.length > 0 ? <Rows objectives={objectives} /> : empty)}
      </Loaded>
      <ShowMore read={read} />
    </>
  );
}
