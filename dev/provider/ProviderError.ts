/** Sent as `{"error": message}`. Most of the provider's endpoints report bad input with status 200. */
export class ProviderError extends Error {
  constructor(
    message: string,
    readonly status: 200 | 400 | 404 | 501 = 200,
  ) {
    super(message);
  }
}

/** Refuses a parameter value that the real provider accepts, so that no client relies on it unnoticed. */
export function rejectUnsupportedValue(
  name: string,
  value: string | undefined,
  supportedValue: string,
): void {
  if (value !== undefined && value !== supportedValue) {
    throw new ProviderError(`The mock provider supports only ${name}=${supportedValue}, not ${value}.`, 501);
  }
}
