import { BatchScreen } from './BatchScreen';
import { BuildDetailScreen } from './BuildDetailScreen';
import { DefectsScreen } from './DefectsScreen';
import { PartSearchScreen } from './PartSearchScreen';
import { RunnersScreen } from './RunnersScreen';
import { SectionPartsScreen } from './SectionPartsScreen';

export const BUILD_SCREENS = {
  BuildDetail: BuildDetailScreen,
  SectionParts: SectionPartsScreen,
  Batch: BatchScreen,
  PartSearch: PartSearchScreen,
  Runners: RunnersScreen,
  Defects: DefectsScreen,
};
