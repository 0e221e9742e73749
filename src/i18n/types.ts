/** The keys of the English `Source` with any text, so a missing or extra key fails `tsc`. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** For Japanese, whose only plural form is `_other`. */
export type TranslationWithoutSingular<Source> = {
  [Key in Exclude<keyof Source, `${string}_one`>]: Source[Key] extends string
    ? string
    : TranslationWithoutSingular<Source[Key]>;
};
