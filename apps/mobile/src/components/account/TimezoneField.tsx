import type { AccountRoute } from "@quarterbeat/backend/feature/account/accountRoute";
import type { TimezoneChoice } from "@quarterbeat/contract/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "../../api/client";
import { useRead } from "../../api/useRead";
import { deviceTimezone } from "../auth/deviceTimezone";
import type { Option } from "../common/PickerSheet";
import { Select, type SelectProps } from "../common/Select";

function toOption(value: string, zone: TimezoneChoice | undefined): Option<string> {
  return { value, label: zone?.places.join(", ") ?? value.replaceAll("_", " "), note: zone?.description };
}

export function TimezoneField(field: Pick<SelectProps<string>, "value" | "onChange" | "error">): ReactNode {
  const { t } = useTranslation();
  const read = useRead({
    key: ["timezones"],
    topics: [],
    fetch: () => accountApi<AccountRoute>().timezones.$get(),
  });
  const zones = read.data?.data ?? [];

  // A device may know its zone by an older name, such as Asia/Calcutta.
  function optionFor(name: string): Option<string> {
    return toOption(
      name,
      zones.find((zone) => zone.name === name) ?? zones.find((zone) => zone.aliases.includes(name)),
    );
  }
  const here = deviceTimezone();
  const chosen = field.value ?? here;
  const options = [
    { ...optionFor(here), note: t("account.deviceZone") },
    ...(chosen === here ? [] : [optionFor(chosen)]),
    ...zones.filter(({ name }) => name !== here && name !== chosen).map((zone) => toOption(zone.name, zone)),
  ];
  return (
    <Select
      {...field}
      label={t("account.timezone")}
      hint={read.error?.message ?? t("account.timezoneHint")}
      options={options}
    />
  );
}
