import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { HubScreen } from '@/screens/hub/HubScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabBar } from './TabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screens: {
    Hub: HubScreen,
    Collection: CollectionScreen,
    Catalog: CatalogScreen,
    Settings: SettingsScreen,
  },
});
