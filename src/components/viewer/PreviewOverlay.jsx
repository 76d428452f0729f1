import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { ConnectionStatus } from '@/components/viewer/ConnectionStatus';
import { PauseButton } from '@/components/viewer/PauseButton';
import { Spacing } from '@/theme/layout';

/** What remains of the Viewer's controls while it is the preview in Look settings. */
export function PreviewOverlay({ session, state }) {
  const styles = useStyles();

  return (
    <View style={styles.overlay}>
      <View style={styles.status}>
        <ConnectionStatus state={state} />
      </View>
      {state.canPause && <PauseButton isCompact session={session} />}
    </View>
  );
}

const useStyles = makeStyles({
  overlay: { alignItems: 'flex-end', flex: 1, justifyContent: 'space-between', padding: Spacing.sm },
  status: { alignSelf: 'stretch', paddingHorizontal: Spacing.sm, paddingTop: Spacing.xs },
});
