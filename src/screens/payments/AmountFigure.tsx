import { AppText } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme';

interface AmountFigureProps {
  amountCents: number;
  color?: ColorName;
}

export const AmountFigure = ({ amountCents, color }: AmountFigureProps) => {
  const { formatMoney } = useFormatter();
  return (
    <AppText
      variant="figure"
      align="center"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatMoney(amountCents)}
    </AppText>
  );
};
