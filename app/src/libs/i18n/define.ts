interface Texts {
  readonly [key: string]: string | Texts;
}

type SameKeys<English> = {
  [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]>;
};

/** A feature's texts. A key that is missing or surplus in German does not compile. */
export function defineTexts<const English extends Texts>(
  en: English,
  de: NoInfer<SameKeys<English>>,
): { en: English; de: SameKeys<English> } {
  return { en, de };
}
