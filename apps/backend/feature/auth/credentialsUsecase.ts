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

/** Each step asks for the password, so that a device left signed in is not enough to take the account. */
export function makeCredentialsUsecase(dependencies: Dependencies) {
  const { db, transaction, enqueue, rateLimit } = dependencies;
  const users = makeUserRepository(db);
  const sessions = makeSessionUsecase(dependencies);
  const codes = makeMailedCodes(dependencies);
  const { passwordTries, codeMails } = makeAuthLimits(rateLimit);

  async function assertPassword({ email }: User, password: string): Promise<void> {
    await passwordTries.spend(email);
    if (!(await isRightPassword((await users.findByEmail(email))?.passwordHash, password))) {
      const message = t("account.errors.wrongPassword");
      throw new Refusal("wrong_password", message, { password: message });
    }
    await passwordTries.reset(email);
  }

  return {
    assertPassword,

    async changePassword(user: User, sessionId: SessionId, input: ChangePassword): Promise<void> {
      await assertPassword(user, input.password);
      const passwordHash = await hashPassword(input.newPassword);
      await transaction(async () => {
        await users.update(user.id, { passwordHash });
        await sessions.endAll(user.id, sessionId);
      });
    },

    /** Answers the same whether or not the new address has an account. Only its mailbox learns which. */
    async askToChangeEmail(user: User, { email, password }: SignIn): Promise<void> {
      await assertPassword(user, password);
      if (email === user.email) throw invalidField("email", t("account.errors.sameAddress"));
      await codeMails.spend(user.id);
      await codeMails.spend(email);
      await enqueue(mailNewAddressCode, { email });
    },

    async changeEmail(user: User, { email, password, code }: Verify): Promise<User> {
      await assertPassword(user, password);
      return transaction(async () => {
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
