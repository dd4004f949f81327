import { use, type Context } from 'react';

/** Reads `context`, whose default is `null`, and throws if `providerName` is not above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`component is rendered outside ${providerName}`);
  return value;
}
