import type { TimezoneChoice } from "@quarterbeat/contract/account";
import { getTimeZones } from "@vvo/tzdb";
import { compact, deburr, once, uniqBy } from "es-toolkit";

/** From west to east. The server lists them because Hermes has no `Intl.supportedValuesOf`. */
export const listTimezones = once((): TimezoneChoice[] =>
  getTimeZones({ includeUtc: true }).map(({ name, group, mainCities, countryName, alternativeName }) => {
    const namesake = name.replace(/.*\//, "").replaceAll("_", " ");
    return {
      name,
      aliases: group,
      places: uniqBy(compact([...mainCities.slice(0, 3), namesake, countryName]), deburr),
      description: alternativeName,
    };
  }),
);
