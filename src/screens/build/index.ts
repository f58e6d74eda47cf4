import { BuildDetailScreen } from './BuildDetailScreen';
import { SectionPartsScreen } from './SectionPartsScreen';

export const BUILD_SCREENS = {
  BuildDetail: BuildDetailScreen,
  SectionParts: SectionPartsScreen,
};
