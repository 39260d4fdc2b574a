const FENCED_BLOCK_PATTERN = /^```(\w+)\n([\s\S]*?)\n```$/gm;
const KEY_TERM_PATTERN = /\[\[([^\]|]+)\|([^\]]+)\]\]/g;

export type FencedBlock = { name: string; text: string };

export function listFencedBlocks(body: string): FencedBlock[] {
  return [...body.matchAll(FENCED_BLOCK_PATTERN)].map(([, name = '', text = '']) => ({
    name,
    text,
  }));
}

export function listKeyTermIds(body: string): string[] {
  return [...body.matchAll(KEY_TERM_PATTERN)].map(([, , termId = '']) => termId);
}
