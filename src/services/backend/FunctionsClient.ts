export interface FunctionCall {
  name: string;
  input: unknown;
  timeoutSeconds: number;
}

export interface FunctionsClient {
  /** Sends the ID token, if there is one, as a Bearer header. Rejects with an AppError. */
  callFunction(call: FunctionCall): Promise<unknown>;
}
