type DualKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_two` : never;

/** Requires every key of the English messages, and Hebrew's dual form beside each plural. */
type HebrewMessages<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : HebrewMessages<Messages[Key]>;
} & { [Key in keyof Messages as DualKey<Key>]: string };

interface BilingualMessages<English> {
  en: English;
  he: HebrewMessages<NoInfer<English>>;
}

/** Declares one feature's messages. A key that is missing in either language fails the type check. */
export function defineMessages<const English>(
  messages: BilingualMessages<English>,
): BilingualMessages<English> {
  return messages;
}
