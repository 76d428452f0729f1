import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { UiProviders } from '@/UiProviders';

export function AppProviders({ adapters, store, children }) {
  return (
    <GestureHandlerRootView>
      <StoreProvider store={store}>
        <UiProviders adapters={adapters} iconSet={MaterialDesignIcons}>
          {children}
        </UiProviders>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
