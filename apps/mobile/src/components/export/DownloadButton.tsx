import type { FileFormat } from "@quarterbeat/contract/file";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import Download from "lucide-react-native/icons/download";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../api/connection";
import { saveDownload } from "../../services/files";
import { useMember, useSession } from "../../session/useSession";
import { Button } from "../common/Button";
import { showToast } from "../common/toast";

const MUTATION_KEY = ["download"];

type Props = ComponentProps<typeof Button> & {
  /** Relative to the company. */
  path: string;
  params?: object;
  baseName: string;
  format: FileFormat;
};

/** Saves a file from the API. Downloads run one at a time, because a phone shows one share sheet. */
export function DownloadButton({ path, params, baseName, format, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { companyId } = useMember();
  const isOnline = useIsOnline();
  const isAnyRunning = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const download = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: () =>
      saveDownload(session, { url: `/companies/${companyId}${path}`, params, baseName, format }),
    onError: () => showToast(t("export.failed")),
  });
  return (
    <Button
      variant="secondary"
      icon={Download}
      busy={download.isPending}
      disabled={!isOnline || isAnyRunning}
      onPress={() => download.mutate()}
      {...button}
    />
  );
}
