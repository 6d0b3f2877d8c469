import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column, layout, Row } from './Layout';

interface HeadingProps {
  icon: IconName;
  title: string;
}

export const GroupHeading = ({ icon, title }: HeadingProps) => (
  <Row gap="md">
    <IconDisc icon={icon} size={32} />
    <AppText variant="section" role="heading" style={layout.fill}>
      {title}
    </AppText>
  </Row>
);

/** A heading above one card of divided rows. */
export function RowGroup({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }) {
  return (
    <Column gap="md">
      <GroupHeading {...heading} />
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <View style={styles.row}>{row}</View>
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  row: { paddingVertical: space.sm },
});
