const FENCED_BLOCK_PATTERN = /^```(\w+)\n([\s\S]*?)\n```$/gm;

export type FencedBlock = { name: string; text: string };

export function listFencedBlocks(body: string): FencedBlock[] {
  return [...body.matchAll(FENCED_BLOCK_PATTERN)].map(([, name = '', text = '']) => ({
    name,
    text,
  }));
}

export function removeFencedBlocks(body: string, blockNames: string[]): string {
  return blockNames.length === 0
    ? body
    : body.replace(FENCED_BLOCK_PATTERN, (block, name: string) =>
        blockNames.includes(name) ? '' : block,
      );
}
