import type { DeviceRoute } from "@quarterbeat/backend/feature/auth/deviceRoute";
import { DEVICES_TOPIC, type Device } from "@quarterbeat/contract/account";
import { formatAgo } from "@quarterbeat/i18n/format";
import Monitor from "lucide-react-native/icons/monitor";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "../../api/client";
import { useAction } from "../../api/useAction";
import { usePagedRead } from "../../api/useRead";
import { now } from "../../session/clock";
import { useSession } from "../../session/useSession";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Icon } from "../common/Icon";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { ShowMore } from "../common/ShowMore";

const sessionsApi = accountApi<DeviceRoute>().me.sessions;

function DeviceRow({
  device: { id, name, isCurrent, isHandheld, createdAt, lastSeenAt },
}: {
  device: Device;
}): ReactNode {
  const { t } = useTranslation();
  const ago = formatAgo(isCurrent ? createdAt : lastSeenAt, now(), useSession().user.timezone);
  const signOut = useAction([DEVICES_TOPIC], () => sessionsApi[":id"].$delete({ param: { id } }));
  const trailing = isCurrent ? (
    <Chip tone="good" label={t("account.devices.current")} />
  ) : (
    <Button
      variant="secondary"
      label={t("auth.signOut")}
      aria-label={t("account.devices.signOut", { name })}
      busy={signOut.isRunning}
      onPress={() => signOut.run()}
    />
  );
  return (
    <Row
      leading={<Icon icon={isHandheld ? Smartphone : Monitor} />}
      title={name}
      note={t(isCurrent ? "account.devices.since" : "account.devices.seen", { ago })}
      trailing={trailing}
    />
  );
}

export function DevicesCard(): ReactNode {
  const { t } = useTranslation();
  const read = usePagedRead({
    key: ["devices"],
    topics: [DEVICES_TOPIC],
    fetch: (_api, cursor) => sessionsApi.$get({ query: { cursor } }),
  });
  const signOutOthers = useAction([DEVICES_TOPIC], () => sessionsApi.$delete());
  const action = (
    <Button
      variant="plain"
      label={t("account.devices.signOutOthers")}
      busy={signOutOthers.isRunning}
      onPress={() => signOutOthers.run()}
      className="-mr-3"
    />
  );
  return (
    <Loaded read={read} skeletonCards={1}>
      {(devices) => (
        <Card rows title={t("account.devices.title")} action={devices.length > 1 && action}>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
          <ShowMore read={read} />
        </Card>
      )}
    </Loaded>
  );
}
