import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type TextStyle } from 'react-native';
import { measureText } from '../../../helpers/figures/measureText';
import {
  formatPrintedMass,
  getElementKind,
  type ElementKind,
} from '../../../helpers/periodicTable/elementFacts';
import { BASE_CELL_WIDTH } from '../../../helpers/periodicTable/tableLayout';
import { applyOpacity, type ColourName } from '../../../theme/colours';
import { useTheme } from '../../../theme/theme';
import { FONTS } from '../../../theme/typography';
import type { ChemicalElement } from '../../../types/elements';

export const BASE_CELL_HEIGHT = 72;
export const KIND_COLOURS: Record<ElementKind, ColourName> = {
  metal: 'blue',
  nonMetal: 'orange',
  synthetic: 'textMuted',
};
const GAP = 2;
const MAX_NAME_FONT_SIZE = 11;
/** The omitted series follow these two, which the exam marks with an asterisk. */
const FOOTNOTED_SYMBOLS = ['La', 'Ac'];

type Props = {
  element: ChemicalElement;
  left: number;
  top: number;
  scale: number;
  onPress: ((element: ChemicalElement) => void) | undefined;
};

/** `scale` already includes the system's text size. */
export const ElementCell = memo(function ElementCell({
  element,
  left,
  top,
  scale,
  onPress,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { symbol, name, atomicNumber, massNumber } = element;
  const mass = formatPrintedMass(element);
  const label = `${name}, ${symbol}, atomic number ${atomicNumber}, ${massNumber ? `mass number ${massNumber}` : `relative atomic mass ${mass}`}`;
  const nameFontSize = Math.min(
    MAX_NAME_FONT_SIZE,
    (BASE_CELL_WIDTH - 2 * GAP) / measureText(name, { fontSize: 1, isBold: false }),
  );
  const frame = {
    left,
    top,
    width: BASE_CELL_WIDTH * scale - GAP,
    height: BASE_CELL_HEIGHT * scale - GAP,
  };
  const createLineStyle = (
    fontSize: number,
    lineHeight: number,
    fontFamily = FONTS.regular,
  ): TextStyle => ({
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: colours.text,
  });
  const lines = (
    <>
      <Text allowFontScaling={false} style={createLineStyle(12, 14)}>
        {mass}
      </Text>
      <Text allowFontScaling={false} style={createLineStyle(19, 23, FONTS.semiBold)}>
        {FOOTNOTED_SYMBOLS.includes(symbol) ? `${symbol}*` : symbol}
      </Text>
      <Text allowFontScaling={false} style={createLineStyle(nameFontSize, 14)}>
        {name}
      </Text>
      <Text allowFontScaling={false} style={createLineStyle(12, 14)}>
        {atomicNumber}
      </Text>
    </>
  );

  if (!onPress) {
    const plainStyle = { backgroundColor: colours.surface, borderColor: colours.border };
    return (
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.cell, styles.outlined, frame, plainStyle]}
      >
        {lines}
      </View>
    );
  }
  const tint = colours[KIND_COLOURS[getElementKind(element)]];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(element)}
      style={({ pressed }) => [
        styles.cell,
        frame,
        { backgroundColor: applyOpacity(tint, pressed ? 0.35 : 0.16) },
      ]}
    >
      {lines}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  outlined: { borderWidth: 1 },
});
