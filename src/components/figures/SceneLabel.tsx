import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { LINE_HEIGHT_RATIO } from '../../helpers/figures/labels';
import { HALF_CAP_HEIGHT_EM } from '../../helpers/figures/measureText';
import type { Colours } from '../../theme/colours';
import { FONTS } from '../../theme/typography';
import type { Label } from '../../types/scene';

const ALIGNMENT_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

export function SceneLabel({ label, colours }: { label: Label; colours: Colours }): ReactElement {
  const { lines, fontSize, align } = label;
  const x = label.x + label.width * ALIGNMENT_FRACTIONS[align];
  const centreY = label.y + label.height / 2;
  return (
    <>
      {lines.map((line, index) => {
        const offsetEm = (index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO + HALF_CAP_HEIGHT_EM;
        return (
          <SvgText
            key={index}
            x={x}
            y={centreY + offsetEm * fontSize}
            textAnchor={align}
            fontFamily={label.isBold ? FONTS.semiBold : FONTS.regular}
            fontSize={fontSize}
            fill={colours[label.colour]}
            transform={label.isRotated ? `rotate(-90 ${x} ${centreY})` : undefined}
          >
            {line}
          </SvgText>
        );
      })}
    </>
  );
}
