import * as v from 'valibot';
import {FILE_VERSION} from '../../config/storage';
import {CountSchema, StampSchema} from '../../types/fields';
import {parsed} from '../transaction';

const HEADER_MAX_LENGTH = 1000;

/** All that a later format must keep of the first line. */
const SignatureSchema = v.object({
  app: v.literal('piecewise'),
  format: CountSchema,
});
const HeaderSchema = v.object({
  ...SignatureSchema.entries,
  createdAt: StampSchema,
});
const FooterSchema = v.object({lines: CountSchema});

export type Header = v.InferOutput<typeof HeaderSchema>;
export type Footer = v.InferOutput<typeof FooterSchema>;

export type RefusalReason =
  'foreign' | 'newer' | 'oversized' | 'crowded' | 'truncated' | 'damaged';

export interface Archive {
  createdAt?: string;
  /** The lines of records, not yet parsed. */
  lines: string[];
  fault?: RefusalReason;
}

/** Checks the first and last lines. Trimming takes off a BOM and any CR. */
export function openArchive(text: string): Archive {
  const [first] = text
    .slice(0, HEADER_MAX_LENGTH)
    .trim()
    .split(/[\r\n]/);
  const signature = parsed(SignatureSchema, first);
  if (!signature) {
    const isOurs = first.startsWith('{"app":"piecewise"');
    return {lines: [], fault: isOurs ? 'truncated' : 'foreign'};
  }
  if (signature.format > FILE_VERSION) {
    return {lines: [], fault: 'newer'};
  }
  const all = text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean);
  const createdAt = parsed(HeaderSchema, first)?.createdAt;
  const footer = parsed(FooterSchema, all[all.length - 1]);
  const lines = all.slice(1, -1);
  if (!footer) {
    return {lines, fault: 'truncated'};
  }
  return createdAt && footer.lines === lines.length
    ? {createdAt, lines}
    : {lines, fault: 'damaged'};
}
