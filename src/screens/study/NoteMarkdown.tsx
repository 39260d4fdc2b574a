import { Fragment, memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, {
  AstRenderer,
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { BelowFold } from '../../components/BelowFold';
import { Marker } from '../../components/Marker';
import { RichText } from '../../components/RichText';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { NoteBlock } from './NoteBlock';

// Only block syntax is on: RichText handles inline markup, and links and images cannot be parsed.
const PARSER = MarkdownIt('zero', { typographer: false }).enable(['heading', 'list', 'fence']);

const MAX_FIRST_FRAME_BLOCK_COUNT = 3;

type FenceNode = ASTNode & { sourceInfo?: string };

function getNodeText(node: ASTNode): string {
  if (node.type === 'softbreak') {
    return ' ';
  }
  return node.type === 'text' ? node.content : node.children.map(getNodeText).join('');
}

/** The first frame ends before a figure, which is the slowest block to lay out. */
function countFirstFrameBlocks(blocks: FenceNode[]): number {
  const endIndex = blocks.findIndex(
    (block, index) => index === MAX_FIRST_FRAME_BLOCK_COUNT || block.sourceInfo === 'figure',
  );
  return endIndex === -1 ? blocks.length : endIndex;
}

function createRules(onTermPress: (termId: string) => void): RenderRules {
  const renderList: RenderRules['body'] = (node, children) => (
    <Stack key={node.key} gap="sm">
      {children}
    </Stack>
  );
  return {
    body: (node, children) => {
      const count = countFirstFrameBlocks(node.children);
      return (
        <Stack key={node.key} gap="lg">
          {children.slice(0, count)}
          <BelowFold>{children.slice(count)}</BelowFold>
        </Stack>
      );
    },
    paragraph: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
    // A text group or a heading reads the text of its descendants.
    text: () => null,
    softbreak: () => null,
    textgroup: node => (
      <RichText key={node.key} preset="note" onTermPress={onTermPress}>
        {getNodeText(node)}
      </RichText>
    ),
    heading2: node => (
      <Text key={node.key} role="heading" aria-level={2} preset="heading" style={styles.heading}>
        {getNodeText(node)}
      </Text>
    ),
    bullet_list: renderList,
    ordered_list: renderList,
    list_item: (node, children, [list]) => (
      <Row key={node.key} gap="md" align="flex-start">
        {list?.type === 'ordered_list' ? (
          <Marker text={String(Number(list.attributes.start ?? 1) + node.index)} />
        ) : (
          <Text aria-hidden preset="note" colour="primary">
            •
          </Text>
        )}
        <Stack fills>{children}</Stack>
      </Row>
    ),
    fence: (node: FenceNode) => (
      <NoteBlock
        key={node.key}
        block={{ name: node.sourceInfo ?? '', text: node.content.trim() }}
        onTermPress={onTermPress}
      />
    ),
  };
}

type Props = {
  body: string;
  /** Must be stable, because the Markdown library remounts its whole tree on every render. */
  onTermPress(termId: string): void;
};

export const NoteMarkdown = memo(function NoteMarkdown({ body, onTermPress }: Props): ReactElement {
  // The library's own renderer compiles a style sheet for every body, which these rules do not use.
  const renderer = useMemo(() => new AstRenderer(createRules(onTermPress), {}), [onTermPress]);
  return (
    <Markdown markdownit={PARSER} renderer={renderer}>
      {body}
    </Markdown>
  );
});

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm, marginBottom: -SPACING.sm } });
