import { useWindowDimensions } from 'react-native';
import { spacing, typography } from '../../theme';
import type { ColorName } from '../../theme';
import { formatRupees } from '../../utils';
import { Text } from './Text';

const CHARACTER_WIDTH_RATIO = 0.56;
// The screen's margin and a card's padding, on both sides.
const HORIZONTAL_INSETS = 4 * spacing.screen;

interface AmountTextProps {
  amountPaise: number;
  color?: ColorName;
  testID?: string;
}

/** A screen's headline amount. It shrinks as needed to stay on one line. */
export function AmountText({ amountPaise, color, testID }: AmountTextProps) {
  const { width, fontScale } = useWindowDimensions();
  const text = formatRupees(amountPaise);
  const fittingSize =
    (width - HORIZONTAL_INSETS) /
    (text.length * CHARACTER_WIDTH_RATIO * fontScale);
  const fontSize = Math.min(typography.amount.fontSize, fittingSize);

  return (
    <Text
      variant="amount"
      color={color}
      isCentered
      style={{ fontSize }}
      testID={testID}
    >
      {text}
    </Text>
  );
}
