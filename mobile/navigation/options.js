import {SafeAreaProvider} from 'react-native-safe-area-context';

import TabBar from './TabBar';

// Screens draw their own headers, which grow with the text size.
export const STACK_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

export const renderTabBar = props => <TabBar {...props} />;

/** Measures a tab's safe area again, because the tab bar covers one inset. */
export const renderTabScene = ({children}) => (
  <SafeAreaProvider>{children}</SafeAreaProvider>
);
