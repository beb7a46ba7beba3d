import type { DeliveryRoute } from "@quarterbeat/backend/feature/scheduledMail/deliveryRoute";
import { DELIVERY_TOPIC, type DeliveryTotals } from "@quarterbeat/contract/reminder";

import { type Read, useRead } from "../../api/useRead";

/** Admins only. */
export function useMailDelivery(): Read<DeliveryTotals> {
  return useRead({
    key: ["mail-delivery"],
    topics: [DELIVERY_TOPIC],
    fetch: (api) => api<DeliveryRoute>()["mail-delivery"].$get(),
  });
}
