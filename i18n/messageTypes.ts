type DualKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_two` : never;

/** Requires every key of the English messages, and Hebrew's dual form beside each plural. */
export type HebrewMessages<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : HebrewMessages<Messages[Key]>;
} & { [Key in keyof Messages as DualKey<Key>]: string };
