export const LIMITS = {
  itemText: 500,
  name: 200,
  message: 4000,
  jsonBytes: 256 * 1024,
  teamDepth: 20,
  codeMinutes: 15,
  codeTries: 5,
  invitationMailsADay: 200,
} as const;
