import type { ReactNode } from "react";

import { Row } from "./Row";
import { Switch, type SwitchProps } from "./Switch";

export function SwitchRow({ note, ...props }: SwitchProps & { note?: string }): ReactNode {
  return <Row title={props.title} note={note} trailing={<Switch {...props} />} />;
}
