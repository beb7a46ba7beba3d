import { t } from "@quarterbeat/i18n";
import { z } from "zod";

import { meSchema } from "./account";
import { emailSchema, nameSchema, timezoneSchema } from "./fields";

export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 200;

const anyPasswordSchema = z
  .string({ error: t("errors.field.required") })
  .max(LONGEST_PASSWORD, t("errors.field.tooLong", { max: LONGEST_PASSWORD }));
export const passwordSchema = anyPasswordSchema.min(1, t("errors.field.required"));
export const newPasswordSchema = anyPasswordSchema.min(
  SHORTEST_PASSWORD,
  t("auth.errors.shortPassword", { min: SHORTEST_PASSWORD }),
);
export const mailedCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, t("auth.errors.codeShape"));

export const addressSchema = z.object({ email: emailSchema });
export const signInSchema = addressSchema.extend({ password: passwordSchema });
export const verifySchema = signInSchema.extend({ code: mailedCodeSchema });
export const signUpSchema = addressSchema.extend({
  password: newPasswordSchema,
  name: nameSchema,
  timezone: timezoneSchema,
});
export const resetPasswordSchema = addressSchema.extend({
  code: mailedCodeSchema,
  password: newPasswordSchema,
});
export const ownPasswordSchema = z.object({ password: passwordSchema });
export const changePasswordSchema = ownPasswordSchema.extend({ newPassword: newPasswordSchema });
export const signedInSchema = meSchema.extend({ token: z.string() });

export type SignIn = z.infer<typeof signInSchema>;
export type Verify = z.infer<typeof verifySchema>;
export type SignUp = z.infer<typeof signUpSchema>;
export type ResetPassword = z.infer<typeof resetPasswordSchema>;
export type ChangePassword = z.infer<typeof changePasswordSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
