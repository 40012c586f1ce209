import { useFormatters } from '../../hooks/common/useFormatters';
import { Text, type TextProps } from './Text';

interface OverlineProps extends Omit<TextProps, 'variant'> {
  children: string;
}

/** A small label in capitals. `textTransform` ignores the app's language and breaks Turkish "İ". */
export function Overline({ children, color = 'accentText', ...props }: OverlineProps) {
  const { formatUpperCase } = useFormatters();
  return (
    <Text variant="overline" color={color} {...props}>
      {formatUpperCase(children)}
    </Text>
  );
}
