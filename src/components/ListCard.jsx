import { makeStyles } from '@rneui/themed';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Spacing } from '@/theme/layout';

/** A card of `ListRow` children, with a divider between each two. */
export function ListCard({ children }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { padding: 0 },
  divider: { backgroundColor: theme.colors.divider, height: 1, marginHorizontal: Spacing.lg },
}));
