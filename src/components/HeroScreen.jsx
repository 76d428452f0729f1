import { makeStyles } from '@rneui/themed';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { Radius, Spacing } from '@/theme/layout';

const TABLET_HERO_HEIGHT_RATIO = 0.38;

/** A Screen with `hero` on the header's color: above the content, or beside it in landscape. */
export function HeroScreen({ hero, contentStyle, ...props }) {
  const layout = useWindowLayout();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  const layoutProps = {
    phone: { contentStyle, hero: <Header>{hero}</Header> },
    tablet: {
      contentStyle: styles.tabletContent,
      hero: <Header style={{ minHeight: height * TABLET_HERO_HEIGHT_RATIO }}>{hero}</Header>,
    },
    // The status bar's text is white.
    landscape: {
      contentStyle: styles.landscapeContent,
      header: <View style={[styles.headerColor, { height: insets.top }]} />,
    },
  };

  // Screen keeps its position in the tree, so that a rotation loses nothing that was typed.
  return (
    <View style={styles.row}>
      {layout === 'landscape' && (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.sideContent,
            { paddingBottom: insets.bottom, paddingStart: Math.max(insets.left, insets.right), paddingTop: insets.top },
          ]}
          style={[styles.headerColor, styles.side, insets.top === 0 && styles.roundedTop]}
        >
          {hero}
        </ScrollView>
      )}
      <Screen {...layoutProps[layout]} {...props} />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { backgroundColor: theme.colors.background, flex: 1, flexDirection: 'row' },
  headerColor: { backgroundColor: theme.colors.header },
  side: { borderBottomEndRadius: Radius.hero, flexGrow: 0, flexShrink: 0, width: '42%' },
  roundedTop: { borderTopEndRadius: Radius.hero },
  sideContent: { flexGrow: 1 },
  landscapeContent: { flexGrow: 0, marginVertical: 'auto' },
  tabletContent: { flexGrow: 0, gap: Spacing.xl, paddingTop: Spacing.xxl },
}));
