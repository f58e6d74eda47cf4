import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Search from 'lucide-react-native/icons/search';

import { showMenu } from '@/stores/useOverlayStore';

import { useImportFromFile } from './useTransfer';

/** Returns a function that opens the menu of the ways to add a kit. */
export function useAddKitMenu(): () => void {
  const navigation = useNavigation();
  const importFromFile = useImportFromFile();
  return () =>
    showMenu({
      title: 'Add a kit',
      items: [
        {
          label: 'Browse catalog',
          description: 'Kits with their part lists ready',
          icon: Search,
          onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }),
        },
        {
          label: 'Create custom kit',
          description: 'A name is enough to start',
          icon: PencilRuler,
          onPress: () => navigation.navigate('KitEditor'),
        },
        {
          label: 'Import from file',
          description: 'A kit file, or your collection as CSV',
          icon: FileDown,
          onPress: importFromFile,
        },
      ],
    });
}
