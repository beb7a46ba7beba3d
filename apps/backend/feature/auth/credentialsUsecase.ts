import type { User } from "@quarterbeat/contract/account";
import type { ChangePassword, SignIn, Verify } from "@quarterbeat/contract/auth";
import type { SessionId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";

import type { Dependencies } from "../../dependencies";
import { invalidField, Refusal } from "../../error";
import { mailNewAddressCode, mailOldAddress } from "./authJobs";
import { makeAuthLimits } from "./authLimits";
import { makeMailedCodes } from "./mailedCodes";
import { hashPassword, isRightPassword } from "./passwords";
import { makeSessionUsecase } from "./sessionUsecase";
import { makeUserRepository } from "./userRepository";

function throwWrongPassword(): never {
  const message = t("account.errors.wrongPassword");
  throw new Refusal("wrong_password", message, { password: message });
}

/** Each step asks for the password, so that a device left signed in is not enough to take the account. */
export function makeCredentialsUsecase(dependencies: Dependencies) {
  const { db, transaction, enqueue, rateLimit } = dependencies;
  const users = makeUserRepository(db);
  const sessions = makeSessionUsecase(dependencies);
  const codes = makeMailedCodes(dependencies);
  const { passwordTries, codeMails } = makeAuthLimits(rateLimit);

  /**
   * Verifies `password`, then runs `work` in a transaction that holds the user's row. A concurrent password
   * reset therefore either waits for `work` or makes this throw `wrong_password`.
   */
  async function runWithPassword<Result>(
    { email }: User,
    password: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    await passwordTries.spend(email);
    const stored = await users.findByEmail(email);
    if (!stored || !(await isRightPassword(stored.passwordHash, password))) throwWrongPassword();
    await passwordTries.reset(email);
    return transaction(async () => {
      if (!(await users.lockIfPasswordUnchanged(stored))) throwWrongPassword();
      return work();
    });
  }

  return {
    runWithPassword,

    changePassword(
      user: User,
      sessionId: SessionId,
      { password, newPassword }: ChangePassword,
    ): Promise<void> {
      return runWithPassword(user, password, async () => {
        await users.update(user.id, { passwordHash: await hashPassword(newPassword) });
        await sessions.endAll(user.id, sessionId);
      });
    },

    /** The response is the same whether or not `email` has an account. Only the mail differs. */
    askToChangeEmail(user: User, { email, password }: SignIn): Promise<void> {
      return runWithPassword(user, password, async () => {
        if (email === user.email) throw invalidField("email", t("account.errors.sameAddress"));
        await codeMails.spend(user.id);
        await codeMails.spend(email);
        await enqueue(mailNewAddressCode, { email });
      });
    },

    changeEmail(user: User, { email, password, code }: Verify): Promise<User> {
      return runWithPassword(user, password, async () => {
        await codes.redeem(email, "changeEmail", code);
        if (await users.findByEmail(email)) throw new Refusal("invalid_code");
        await users.update(user.id, { email });
        await enqueue(mailOldAddress, { email: user.email });
        return { ...user, email };
      });
    },
  };
}

export type CredentialsUsecase = ReturnType<typeof makeCredentialsUsecase>;
