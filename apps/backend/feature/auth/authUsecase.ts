import type { User } from "@quarterbeat/contract/account";
import type { ResetPassword, SignedIn, SignIn, SignUp, Verify } from "@quarterbeat/contract/auth";
import { newId, type UserId, userIdSchema } from "@quarterbeat/domain/ids";

import type { Dependencies } from "../../dependencies";
import { Refusal } from "../../error";
import { makeAccountUsecase } from "../account/accountUsecase";
import { mailResetCode, mailSignUpCode } from "./authJobs";
import { makeAuthLimits } from "./authLimits";
import { makeMailedCodes } from "./mailedCodes";
import { hashPassword, isRightPassword } from "./passwords";
import { makeSessionUsecase } from "./sessionUsecase";
import { makeUserRepository, type PendingSignUp } from "./userRepository";

declare module "../../activity" {
  interface Activities {
    /** The password was replaced by means of a mailed code, so the previous one may be compromised. */
    passwordReset: { userId: UserId };
  }
}

/** Every step does the same work, and gives the same answer, whether or not the address has an account. */
export function makeAuthUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, enqueue, rateLimit, record } = dependencies;
  const users = makeUserRepository(db);
  const sessions = makeSessionUsecase(dependencies);
  const codes = makeMailedCodes(dependencies);
  const account = makeAccountUsecase(dependencies);
  const { passwordTries, codeMails } = makeAuthLimits(rateLimit);

  async function startSession({ id, email, name, timezone }: User, userAgent: string): Promise<SignedIn> {
    await passwordTries.reset(email);
    const token = await sessions.begin(id, userAgent);
    return { token, ...(await account.describe({ id, email, name, timezone })) };
  }

  async function getSignUp({ email, password }: SignIn): Promise<PendingSignUp> {
    for (const signUp of await users.listSignUps(email)) {
      if (await isRightPassword(signUp.passwordHash, password)) return signUp;
    }
    throw new Refusal("wrong_password");
  }

  return {
    async signUp({ password, ...profile }: SignUp): Promise<void> {
      await codeMails.spend(profile.email);
      const passwordHash = await hashPassword(password);
      await transaction(async () => {
        await users.addSignUp({ ...profile, id: newId(userIdSchema), passwordHash, createdAt: clock.now() });
        await enqueue(mailSignUpCode, { email: profile.email });
      });
    },

    async resendCode(email: string): Promise<void> {
      await codeMails.spend(email);
      await enqueue(mailSignUpCode, { email });
    },

    /** The password picks the sign-up, so the account is never the one that a stranger asked for. */
    async verify(input: Verify, userAgent: string): Promise<SignedIn> {
      await passwordTries.spend(input.email);
      const signUp = await getSignUp(input);
      return transaction(async () => {
        await codes.redeem(input.email, "verify", input.code);
        if (!(await users.confirmSignUp(signUp))) throw new Refusal("invalid_code");
        return startSession(signUp, userAgent);
      });
    },

    async signIn(input: SignIn, userAgent: string): Promise<SignedIn> {
      const { email, password } = input;
      await passwordTries.spend(email);
      const user = await users.findByEmail(email);
      const isPasswordValid = await isRightPassword(user?.passwordHash, password);
      if (!user || !isPasswordValid) {
        await getSignUp(input);
        throw new Refusal("email_unverified");
      }
      return transaction(async () => {
        // Without the lock, this session could outlive a concurrent password reset.
        if (!(await users.lockIfPasswordUnchanged(user))) throw new Refusal("wrong_password");
        return startSession({ ...user, email }, userAgent);
      });
    },

    async forgotPassword(email: string): Promise<void> {
      await codeMails.spend(email);
      await enqueue(mailResetCode, { email });
    },

    resetPassword({ email, code, password }: ResetPassword, userAgent: string): Promise<SignedIn> {
      return transaction(async () => {
        await codes.redeem(email, "reset", code);
        const user = await users.findByEmail(email);
        if (!user) throw new Refusal("invalid_code");
        await users.update(user.id, { passwordHash: await hashPassword(password) });
        await sessions.endAll(user.id);
        await record("passwordReset", { userId: user.id });
        return startSession({ ...user, email }, userAgent);
      });
    },
  };
}

export type AuthUsecase = ReturnType<typeof makeAuthUsecase>;
