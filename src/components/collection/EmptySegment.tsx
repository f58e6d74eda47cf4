import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import Package from 'lucide-react-native/icons/package';
import Search from 'lucide-react-native/icons/search';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import type { BuildsBySegment, CollectionSegment } from '@/domain/collection/segments';

const EMPTY_STATES = {
  backlog: {
    title: 'Your backlog is empty',
    message: 'Add the kits you own but have not built.',
  },
  in_progress: {
    icon: Hammer,
    title: 'Nothing on the bench',
    message: 'Start a kit from your backlog, and follow its progress here.',
  },
  completed: {
    icon: Trophy,
    title: 'No finished builds yet',
    message: 'Every build you finish is kept here, with its date and how long it took.',
  },
};

interface EmptySegmentProps {
  segment: CollectionSegment;
  buildsBySegment: BuildsBySegment;
  onSelectSegment(segment: CollectionSegment): void;
}

export function EmptySegment(props: EmptySegmentProps): ReactElement {
  return (
    <EmptyState {...EMPTY_STATES[props.segment]}>
      <NextStep {...props} />
    </EmptyState>
  );
}

/** Leads to the nearest earlier segment that has a kit, or else to the ways to add one. */
function NextStep({ segment, buildsBySegment, onSelectSegment }: EmptySegmentProps): ReactElement {
  const navigation = useNavigation();
  if (segment === 'completed' && buildsBySegment.in_progress.length > 0) {
    const onPress = (): void => onSelectSegment('in_progress');
    return <PrimaryButton label="See your builds" icon={Hammer} onPress={onPress} />;
  }
  if (buildsBySegment.backlog.length > 0) {
    const onPress = (): void => onSelectSegment('backlog');
    return <PrimaryButton label="Choose a kit" icon={Package} onPress={onPress} />;
  }
  return (
    <>
      <PrimaryButton
        label="Find a kit"
        icon={Search}
        onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
      />
      <Button
        label="Enter your own"
        variant="link"
        onPress={() => navigation.navigate('KitEditor')}
      />
    </>
  );
}
