import { format } from 'date-fns/format';

/** Both limits count code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;

/** Shown in place of the name of a stored plan that fails validation. */
export const UNREADABLE_PLAN_NAME = 'Unreadable plan';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Control characters other than tab and LF, and the byte order mark. SQLite drivers drop some. */
const CONTROL_CHARACTER = /(?![\t\n])[\p{Cc}\uFEFF]/gu;
/** An unpaired surrogate has no UTF-8 form; iOS would bind the whole string as NULL. */
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}

/** Returns `text` as well-formed Unicode with LF line ends and no other control character but tab. */
export function normaliseNotes(text: string): string {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD'))
    .replace(CONTROL_CHARACTER, '');
}

/** Returns `text` as one trimmed line; each run of line breaks and tabs becomes a space. */
export function normaliseName(text: string): string {
  return normaliseNotes(text)
    .split(/[\t\n]/)
    .map(line => line.trim())
    .filter(Boolean)
    .join(' ');
}

function findLengthError(text: string, maxLength: number): string | null {
  const excessCount = countCodePoints(text) - maxLength;
  return excessCount > 0
    ? `Too long to save – remove ${formatCount(excessCount)} ${excessCount === 1 ? 'character' : 'characters'}`
    : null;
}

/** Returns the message for a normalised `name` that cannot be stored, otherwise null. */
export function findNameError(name: string): string | null {
  return VISIBLE_CHARACTER.test(name) ? findLengthError(name, MAX_NAME_LENGTH) : 'Enter a name';
}

/** Returns the message for normalised `notes` that cannot be stored, otherwise null. */
export function findNotesError(notes: string): string | null {
  return findLengthError(notes, MAX_NOTES_LENGTH);
}

/** Returns a name such as "Plan 7 Jan, 09:30", in local time. */
export function formatDefaultName(createdAt: string): string {
  return `Plan ${format(createdAt, 'd MMM, HH:mm')}`;
}

/** Returns a date such as "7 Jan 2027", in local time. */
export function formatPlanDate(createdAt: string): string {
  return format(createdAt, 'd MMM yyyy');
}
