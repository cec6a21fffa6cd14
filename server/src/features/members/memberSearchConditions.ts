import { sql, type RawBuilder, type SqlBool } from 'kysely';

const PHONE_FRAGMENT_PATTERN = /^\+?[\d ().-]+$/;
const MIN_PHONE_DIGIT_COUNT = 4;
const TRIGRAM_LENGTH = 3;

/** The trigram index finds a word shorter than TRIGRAM_LENGTH only at the start of a name. */
function toLikePattern(word: string): string {
  const escapedWord = word.replaceAll(/[\\%_]/g, '\\$&');
  return word.length < TRIGRAM_LENGTH ? `% ${escapedWord}%` : `%${escapedWord}%`;
}

/** Every word of `searchText` occurs in the full name, ignoring case and accents. The query must select from `users`. */
export function matchesMemberName(searchText: string): RawBuilder<SqlBool> {
  const wordConditions = searchText
    .trim()
    .split(/\s+/)
    .map((word) => sql`users.search_name like normalize_search_text(${toLikePattern(word)})`);
  return sql`(${sql.join(wordConditions, sql` and `)})`;
}

/** `searchText` is the whole member number, ignoring case. */
export function matchesMemberNumber(searchText: string): RawBuilder<SqlBool> {
  return sql`(lower(users.member_number) = lower(${searchText.trim()}))`;
}

/** Matches the name, the member number or part of the phone number. It reveals whose number is whose: for employees only. */
export function matchesMemberSearch(searchText: string): RawBuilder<SqlBool> {
  const digits = searchText.replaceAll(/\D/g, '');
  const isPhoneFragment = PHONE_FRAGMENT_PATTERN.test(searchText.trim()) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  const contactCondition = isPhoneFragment
    ? sql`users.phone_digits like ${`%${digits}%`}`
    : matchesMemberName(searchText);
  return sql`(${matchesMemberNumber(searchText)} or ${contactCondition})`;
}
