import type { Guidance } from '../guidance/guidanceSchema';
import type { Plan } from './planSchema';

/** At four bytes a code point, the whole file name stays under the usual limit of 255 bytes. */
const MAX_FILE_STEM_LENGTH = 48;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function formatItem({ colour, region, effect, productCategory, vertexIds }: Guidance): string {
  const sortedIds = [...vertexIds].sort((first, second) => first - second);
  return [colour, region, effect, productCategory, sortedIds.join(',')].join(' | ');
}

/** Returns the content of a plan's TXT file. */
export function formatPlanText({ name, createdAt, guidance, notes }: Plan): string {
  const text = [
    `Name: ${name}`,
    `Date: ${createdAt}`,
    '',
    ...guidance.map(formatItem),
    '',
    'Notes:',
    notes,
  ].join('\n');
  return text.endsWith('\n') ? text : `${text}\n`;
}

/**
 * Returns a file name made of the letters and digits of `planName`, in any script. The prefix rules
 * out hidden files and the device names that Windows reserves.
 */
export function formatFileName(planName: string): string {
  const words = planName.normalize('NFC').match(WORD) ?? ['plan'];
  const stem = Array.from(words.join('-')).slice(0, MAX_FILE_STEM_LENGTH).join('');
  return `Chiaro-${stem.replace(/-$/, '')}.txt`;
}
