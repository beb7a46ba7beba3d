export const LIMITS = {
  itemText: 500,
  name: 200,
  message: 4000,
  jsonBytes: 256 * 1024,
  mailBytes: 25 * 1024 * 1024,
  mailItems: 200,
  teamDepth: 20,
  codeMinutes: 15,
  codeTries: 5,
  invitationMailsADay: 200,
} as const;
