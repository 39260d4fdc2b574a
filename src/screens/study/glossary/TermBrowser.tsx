import { memo, useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { useFirstScreenful } from '../../../components/useFirstScreenful';
import { useLayout } from '../../../components/useLayout';
import type { LetterGroup } from '../../../helpers/glossary/groupTermsByLetter';
import {
  findLetterAtOffset,
  layOutGlossary,
  type GlossaryRowLayout,
} from '../../../helpers/glossary/layOutGlossary';
import { SPACING } from '../../../theme/metrics';
import type { GlossaryTerm } from '../../../types/notes';
import { TermSheet } from '../TermSheet';
import { LetterHeading } from './LetterHeading';
import { LetterIndex } from './LetterIndex';
import { TermRow } from './TermRow';
import { useGlossaryMetrics } from './useGlossaryMetrics';

const BATCH_ROW_COUNT = 12;
/** The least height that the header, search field and letter index take above the list. */
const MIN_HEADER_HEIGHT = 160;

/** The terms from A to Z, below their letter index. */
export const TermBrowser = memo(function TermBrowser({
  groups,
}: {
  groups: LetterGroup[];
}): ReactElement {
  const { columnStyle } = useLayout();
  const metrics = useGlossaryMetrics();
  const rows = useMemo(() => layOutGlossary(groups, metrics), [groups, metrics]);
  const listHeight = useWindowDimensions().height - MIN_HEADER_HEIGHT;
  const shownRows = useFirstScreenful(rows, rows.filter(row => row.offset < listHeight).length);
  const letters = groups.map(group => group.letter);
  const listRef = useRef<FlatList<GlossaryRowLayout>>(null);
  const [currentLetter, setCurrentLetter] = useState(letters[0] ?? '');
  const [jumpLetter, setJumpLetter] = useState<string>();
  const [openedTerm, setOpenedTerm] = useState<GlossaryTerm>();

  const jumpToLetter = useCallback(
    (letter: string) => {
      Keyboard.dismiss();
      setCurrentLetter(letter);
      setJumpLetter(letter);
      const index = rows.findIndex(row => row.letter === letter);
      listRef.current?.scrollToIndex({ index, animated: false });
    },
    [rows],
  );
  const finishJump = useCallback(() => setJumpLetter(undefined), []);
  const openTerm = useCallback((term: GlossaryTerm) => {
    Keyboard.dismiss();
    setOpenedTerm(term);
  }, []);

  function trackLetter({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const topLetter = findLetterAtOffset(rows, contentOffset.y) ?? currentLetter;
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    // The last letters cannot reach the top of the list, so a jump to one keeps its highlight.
    setCurrentLetter(letter => (isAtEnd && letter > topLetter ? letter : topLetter));
  }

  return (
    <>
      <View style={columnStyle}>
        <LetterIndex letters={letters} currentLetter={currentLetter} onJump={jumpToLetter} />
      </View>
      <FlatList
        ref={listRef}
        testID="glossary-list"
        data={shownRows}
        keyExtractor={row => (row.kind === 'term' ? row.term.id : row.letter)}
        getItemLayout={(_rows, index) => ({
          index,
          offset: rows[index]?.offset ?? 0,
          length: rows[index]?.height ?? 0,
        })}
        renderItem={({ item: row }) =>
          row.kind === 'term' ? (
            <TermRow row={row} onPress={openTerm} />
          ) : (
            <LetterHeading
              row={row}
              isJumpTarget={row.letter === jumpLetter}
              onFocused={finishJump}
            />
          )
        }
        onScroll={event => trackLetter(event.nativeEvent)}
        initialNumToRender={BATCH_ROW_COUNT}
        maxToRenderPerBatch={BATCH_ROW_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[columnStyle, styles.content]}
        style={styles.list}
      />
      {openedTerm && (
        <TermSheet term={openedTerm} linksToTopic onClose={() => setOpenedTerm(undefined)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 }, content: { paddingBottom: SPACING.xxl } });
