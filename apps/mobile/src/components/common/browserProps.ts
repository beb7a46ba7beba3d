// iOS and Android need no extra props. See browserProps.web.ts.

export function getCheckableProps(): object {
  return {};
}

export function getTooltipProps(_label: string): object {
  return {};
}
