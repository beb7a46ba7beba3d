export { formatAverage } from "@quarterbeat/i18n/formatHealth";
