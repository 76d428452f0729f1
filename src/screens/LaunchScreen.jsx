import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';

/** Continues the native launch screen while the stored state loads. */
export function LaunchScreen() {
  const styles = useStyles();

  return (
    <View style={styles.screen} testID="launch-screen">
      <Logo />
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { alignItems: 'center', backgroundColor: theme.colors.header, flex: 1, justifyContent: 'center' },
}));
