import type { Topic } from "@quarterbeat/contract/topic";
import { useMutation, useQueryClient } from "@tanstack/react-query";

import { showToast } from "../components/common/toast";
import { useMember } from "../session/useSession";
import { toApiError } from "./apiError";
import { refreshTopics } from "./cache";
import { type Api, companyApi } from "./client";

export type Action<Input, Result> = {
  /** For a button: a failure shows as a toast. */
  run(input: Input, onDone?: (result: Result) => void): void;
  /** For a form: a failure is thrown, for the form to show. */
  submit(input: Input): Promise<Result>;
  isRunning: boolean;
  /** The input of the running call. A native switch reverts unless it renders this optimistically. */
  pendingInput: Input | undefined;
};

/** A write that needs the server's answer, so it does not queue. It ends once `topics` have loaded again. */
export function useAction<Input = void, Result = unknown>(
  topics: Topic[],
  send: (api: Api, input: Input) => Promise<Result>,
): Action<Input, Result> {
  const { companyId } = useMember();
  const client = useQueryClient();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (input: Input) => send(companyApi(companyId), input),
    onSuccess: () => refreshTopics(client, topics),
  });
  return {
    run: (input, onDone) => mutateAsync(input).then(onDone, (error) => showToast(toApiError(error).message)),
    submit: (input) => mutateAsync(input),
    isRunning: isPending,
    pendingInput: isPending ? variables : undefined,
  };
}
