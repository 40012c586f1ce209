import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  /** Null puts the rows straight on the page. */
  background?: ColorName | null;
  children: ReactNode;
}

/** Rows with dividers between them. */
export function ListGroup({ title, footnote, background = 'surface', children }: ListGroupProps) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="secondaryStrong" color="textMuted" role="heading">
          {title}
        </Text>
      ) : null}
      {background ? (
        <Card background={background} style={styles.card}>
          {rows}
        </Card>
      ) : (
        <View>{rows}</View>
      )}
      {footnote ? (
        <Text variant="secondary" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 }, card: { gap: 0, paddingVertical: 0 } });
