import { addQuarters } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import Copy from "lucide-react-native/icons/copy";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OnlineButton } from "../common/OnlineButton";
import { type CopyFilter, CopySheet, useCopyCandidates } from "./CopySheet";

type Props = { filter: CopyFilter };

/** Renders nothing if no objective that matches `filter` can be copied. */
function CopyButton({ filter, ...button }: Props & ComponentProps<typeof OnlineButton>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { data, hasMore } = useCopyCandidates(filter);
  const hasCandidates = hasMore || Boolean(data?.length);
  return (
    <>
      {hasCandidates && <OnlineButton {...button} icon={Copy} onPress={() => setIsOpen(true)} />}
      {isOpen && <CopySheet filter={filter} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Copies from `filter.quarter` to the quarter after it. */
export function CopyToNextButton({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t("objective.copy.action", { quarter: formatQuarter(addQuarters(filter.quarter, 1)) });
  return <CopyButton filter={filter} variant="plain" label={label} />;
}

/** Copies to `filter.quarter` from the quarter before it. */
export function CopyFromPreviousButton({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const sourceFilter = { ...filter, quarter: addQuarters(filter.quarter, -1) };
  const label = t("objective.copy.fromPrevious", { quarter: formatQuarter(sourceFilter.quarter) });
  return <CopyButton filter={sourceFilter} variant="secondary" label={label} />;
}
