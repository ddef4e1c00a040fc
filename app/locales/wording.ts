/** One subject's words. The Korean must have every key of the English, or it does not compile. */
export function wording<T>(en: T, ko: NoInfer<T>): { en: T; ko: T } {
  return { en, ko };
}
