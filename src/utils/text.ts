import { formattingLocale } from './locale';

const numberFormatter = new Intl.NumberFormat(formattingLocale);

export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first character of each of the first `maxCount` words of `name`. */
export function getInitials(name: string, maxCount: number): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [name];
  return words
    .slice(0, maxCount)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
